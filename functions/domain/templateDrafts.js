import * as z from 'zod/mini';

import { MAX_FILE_NAME_LENGTH } from './attachments.js';
import { normalizePhoneNumber } from './phoneNumbers.js';
import { createTextSchema, documentIdSchema } from './schemas.js';
import { listVariableNames, MEDIA_HEADER_TYPES } from './templates.js';
import { getFieldSection, isMediaField, listTemplateFields } from './templateValues.js';

// A draft is one language as the editor holds it. Each sample stays beside its text, so that removing a card or a
// button renumbers nothing. The message and each of its cards are sections.

export const TEMPLATE_CATEGORIES = ['marketing', 'utility', 'authentication'];
export const DRAFT_BUTTON_TYPES = ['quickReply', 'url', 'phone', 'copyCode'];
export const DRAFT_HEADER_TYPES = ['none', 'text', ...MEDIA_HEADER_TYPES];
export const MAX_DRAFT_TEXT_LENGTH = 2500;
export const EMPTY_BUTTON = { text: '', url: '', phone: '', sample: '' };
export const EMPTY_SECTION = {
  headerType: 'none',
  headerText: '',
  headerSample: '',
  headerFile: null,
  body: '',
  bodySamples: [],
  buttons: [],
};

const MAX_DRAFT_LIST_LENGTH = 200;

const textSchema = createTextSchema(MAX_DRAFT_TEXT_LENGTH);

function createListSchema(elementSchema) {
  return z.array(elementSchema).check(z.maxLength(MAX_DRAFT_LIST_LENGTH, 'too-many'));
}

const SECTION_FIELDS = {
  headerType: z.enum(DRAFT_HEADER_TYPES),
  headerText: textSchema,
  headerSample: textSchema,
  headerFile: z.nullable(
    z.object({ id: documentIdSchema, name: createTextSchema(MAX_FILE_NAME_LENGTH), mime: textSchema, size: z.int() }),
  ),
  body: textSchema,
  bodySamples: createListSchema(textSchema),
  buttons: createListSchema(
    z.strictObject({
      type: z.enum(DRAFT_BUTTON_TYPES),
      text: textSchema,
      url: textSchema,
      phone: textSchema,
      sample: textSchema,
    }),
  ),
};

/** Checks only the shape, because an unfinished draft can be saved. The rules are in templateValidation.js. */
export const templateDraftSchema = z.strictObject({
  ...SECTION_FIELDS,
  name: textSchema,
  category: z.enum(TEMPLATE_CATEGORIES),
  code: z.string().check(z.regex(/^[a-z]{2,3}(_[A-Z]{2})?$/)),
  footer: textSchema,
  cards: createListSchema(z.strictObject(SECTION_FIELDS)),
  codeButtonText: textSchema,
  codeExpiryMinutes: textSchema,
  hasSecurityAdvice: z.boolean(),
});

export function createTemplateDraft(fields) {
  return {
    ...EMPTY_SECTION,
    name: '',
    category: 'marketing',
    code: 'en',
    footer: '',
    cards: [],
    codeButtonText: '',
    codeExpiryMinutes: '',
    hasSecurityAdvice: false,
    ...fields,
  };
}

/** Meta writes and translates this text. Its English form stands in until the template has been read back. */
export function createAuthenticationContent({ hasSecurityAdvice, codeExpiryMinutes, codeButtonText }) {
  const advice = hasSecurityAdvice ? ' For your security, do not share this code.' : '';
  return {
    header: null,
    body: `*{{1}}* is your verification code.${advice}`,
    footer: codeExpiryMinutes ? `This code expires in ${codeExpiryMinutes} minutes.` : '',
    buttons: [{ type: 'otp', text: codeButtonText || 'Copy code' }],
    cards: [],
    samples: { body_1: '123456' },
    hasSecurityAdvice,
    codeButtonText,
    codeExpiryMinutes: Number(codeExpiryMinutes) || null,
  };
}

export function createTemplateButton({ type, text, url, phone }) {
  switch (type) {
    case 'url':
      return { type, text, url };
    case 'phone':
      return { type, text, phone: normalizePhoneNumber(phone) ?? phone };
    case 'copyCode':
      // Meta fixes this label.
      return { type, text: text || 'Copy offer code' };
    default:
      return { type, text };
  }
}

function convertSectionToContent({ headerType, headerText, body, buttons }) {
  const header = { type: headerType, ...(headerType === 'text' && { text: headerText }) };
  return { header: headerType === 'none' ? null : header, body, buttons: buttons.map(createTemplateButton) };
}

function getDraftSample(draft, field) {
  const section = getFieldSection(draft, field);
  switch (field.part) {
    case 'header':
      return isMediaField(field) ? section.headerFile?.id : section.headerSample;
    case 'button':
      return section.buttons[field.buttonIndex].sample;
    default:
      return section.bodySamples[listVariableNames(section.body).indexOf(field.name)];
  }
}

export function listDraftFiles(draft) {
  return [draft, ...draft.cards].map(({ headerFile }) => headerFile).filter(Boolean);
}

/** Returns the content fields of an entry of a template's `languages`. */
export function convertDraftToContent(draft) {
  const { code, category } = draft;
  if (category === 'authentication') {
    return { code, category, ...createAuthenticationContent(draft) };
  }
  const content = {
    ...convertSectionToContent(draft),
    footer: draft.footer,
    cards: draft.cards.map(convertSectionToContent),
  };
  const samples = listTemplateFields(content).map((field) => [field.key, getDraftSample(draft, field) ?? '']);
  return { code, category, ...content, samples: Object.fromEntries(samples), sampleFiles: listDraftFiles(draft) };
}

function convertContentToSection(language, cardIndex) {
  const { header, body, buttons } = getFieldSection(language, { cardIndex });
  const fields = listTemplateFields(language).filter((field) => field.cardIndex === cardIndex);
  const listSamples = (isMatch) => fields.filter(isMatch).map(({ key }) => language.samples[key] ?? '');
  const [headerSample = ''] = listSamples(({ part }) => part === 'header');

  return {
    headerType: header?.type ?? 'none',
    headerText: header?.text ?? '',
    headerSample: header?.type === 'text' ? headerSample : '',
    headerFile: language.sampleFiles?.find(({ id }) => id === headerSample) ?? null,
    body,
    bodySamples: listSamples(({ part }) => part === 'body'),
    buttons: buttons.map((button, index) => ({
      ...EMPTY_BUTTON,
      ...button,
      sample: listSamples(({ buttonIndex }) => buttonIndex === index)[0] ?? '',
    })),
  };
}

/** Returns what the editor opens: the language's unsubmitted changes, or else its content. */
export function getLanguageDraft({ name }, language) {
  const { code, category, draft } = language;
  if (draft) {
    return { ...draft, name };
  }
  const fields =
    category === 'authentication'
      ? {
          codeButtonText: language.buttons[0]?.text ?? '',
          codeExpiryMinutes: String(language.codeExpiryMinutes ?? ''),
          hasSecurityAdvice: Boolean(language.hasSecurityAdvice),
        }
      : {
          ...convertContentToSection(language, null),
          footer: language.footer,
          cards: language.cards.map((card, cardIndex) => convertContentToSection(language, cardIndex)),
        };
  return createTemplateDraft({ name, code, category, ...fields });
}
