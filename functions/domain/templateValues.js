import { countCharacters } from './channelPolicies.js';
import { listVariableNames, MEDIA_HEADER_TYPES, VARIABLE_PATTERN } from './templates.js';

// `language` is an entry of a template's `languages`. `values` maps each field's key to its text or attachment id.

export const MAX_TEMPLATE_BODY_LENGTH = 1024;
export const MAX_TEMPLATE_VALUE_LENGTH = 2000;

export const MAX_HEADER_LENGTH = 60;
export const MAX_CARD_BODY_LENGTH = 160;
export const CODE_PATTERN = /^[A-Za-z0-9]{1,15}$/;

// The header, the body and each button number their variables independently.
function getFieldKey({ cardIndex, part, buttonIndex }, name) {
  return `${cardIndex === null ? '' : `card${cardIndex}_`}${part}${buttonIndex ?? ''}_${name}`;
}

function createField(location, name, kind) {
  return { buttonIndex: null, ...location, key: getFieldKey(location, name), name, kind };
}

function listVariableFields(text, location, kind = 'text') {
  return listVariableNames(text ?? '').map((name) => createField(location, name, kind));
}

function listSectionFields({ header, body, buttons }, cardIndex) {
  const headerLocation = { cardIndex, part: 'header' };
  const hasOtpButton = buttons.some(({ type }) => type === 'otp');
  return [
    MEDIA_HEADER_TYPES.includes(header?.type)
      ? createField(headerLocation, 'media', header.type)
      : listVariableFields(header?.text, headerLocation),
    listVariableFields(body, { cardIndex, part: 'body' }, hasOtpButton ? 'code' : 'text'),
    ...buttons.map(({ type, url }, buttonIndex) => {
      const location = { cardIndex, part: 'button', buttonIndex };
      return type === 'copyCode' ? createField(location, 'code', 'code') : listVariableFields(url, location);
    }),
  ].flat();
}

/**
 * Returns `{ key, name, kind, part, cardIndex, buttonIndex }` for every value that a send needs.
 * `kind` is `text`, `code` or a media header type, and `part` is `header`, `body` or `button`.
 */
export function listTemplateFields(language) {
  return [...listSectionFields(language, null), ...language.cards.flatMap(listSectionFields)];
}

export function isMediaField({ kind }) {
  return MEDIA_HEADER_TYPES.includes(kind);
}

/** Returns the card that holds `field`, or `content` itself for a field outside the carousel. */
export function getFieldSection(content, { cardIndex }) {
  return cardIndex === null ? content : content.cards[cardIndex];
}

// WhatsApp rejects a value with a line break, a tab or a run of spaces, and inserts a URL's value without encoding it.
function normalizeValue(value, { part }) {
  const text = (value ?? '').replace(/\s+/g, ' ').trim();
  return part === 'button' ? text.replace(/[^!-~\p{Cs}]+/gu, (characters) => encodeURI(characters)) : text;
}

function fillVariables(text, location, values) {
  return text.replace(
    VARIABLE_PATTERN,
    (placeholder, name) => normalizeValue(values[getFieldKey(location, name)], location) || placeholder,
  );
}

function renderHeader({ type, text }, location, values) {
  return type === 'text'
    ? { type, text: fillVariables(text, location, values) }
    : { type, attachmentId: values[getFieldKey(location, 'media')] || null };
}

function renderSection({ header, body, buttons }, cardIndex, values) {
  return {
    header: header ? renderHeader(header, { cardIndex, part: 'header' }, values) : null,
    body: fillVariables(body, { cardIndex, part: 'body' }, values),
    buttons: buttons.map((button, buttonIndex) => ({
      ...button,
      ...(button.url && { url: fillVariables(button.url, { cardIndex, part: 'button', buttonIndex }, values) }),
    })),
  };
}

/** Returns what the customer sees: `{ header, body, footer, buttons, cards }`. An empty value keeps its placeholder. */
export function renderTemplate(language, values) {
  return {
    ...renderSection(language, null, values),
    footer: language.footer ?? '',
    cards: language.cards.map((card, cardIndex) => renderSection(card, cardIndex, values)),
  };
}

function findLengthViolation(text, limit) {
  return countCharacters(text) > limit ? { reason: 'template-text-too-long', details: { limit } } : null;
}

/** Returns the `{ reason, details }` for which the value of `field` cannot be sent, or null. */
export function findTemplateValueViolation(language, values, field) {
  const value = normalizeValue(values[field.key], field);
  if (value === '') {
    return { reason: 'template-value-required', details: {} };
  }
  if (isMediaField(field)) {
    return null;
  }
  if (field.kind === 'code') {
    return CODE_PATTERN.test(value) ? null : { reason: 'invalid-template-code', details: {} };
  }
  const { header, body, buttons } = getFieldSection(renderTemplate(language, values), field);
  switch (field.part) {
    case 'header':
      return findLengthViolation(header.text, MAX_HEADER_LENGTH);
    case 'button':
      return findLengthViolation(buttons[field.buttonIndex].url, MAX_TEMPLATE_VALUE_LENGTH);
    default:
      return findLengthViolation(body, field.cardIndex === null ? MAX_TEMPLATE_BODY_LENGTH : MAX_CARD_BODY_LENGTH);
  }
}

/** Returns the fields of a template message. They are a copy, so that a later edit of the template changes nothing. */
export function createTemplateContent(template, language, values) {
  const content = renderTemplate(language, values);
  const texts = [content.header?.text, content.body, ...content.cards.map(({ body }) => body)];
  const parameters = listTemplateFields(language).map((field) => ({
    ...field,
    value: normalizeValue(values[field.key], field),
  }));
  return {
    type: 'template',
    templateId: template.id,
    body: texts.filter(Boolean).join('\n'),
    details: { name: template.name, languageCode: language.code, content, parameters },
  };
}
