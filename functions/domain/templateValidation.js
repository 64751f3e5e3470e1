import { getAttachmentKind } from './attachments.js';
import { getChannelPolicy } from './channelPolicies.js';
import { findFileViolation } from './messageLimits.js';
import { normalizePhoneNumber } from './phoneNumbers.js';
import { listVariableNames, MEDIA_HEADER_TYPES } from './templates.js';
import {
  createViolation,
  findBodyViolation,
  findLineViolation,
  findPlainLineViolation,
  findSampleViolation,
} from './templateTextRules.js';
import {
  CODE_PATTERN,
  MAX_CARD_BODY_LENGTH,
  MAX_HEADER_LENGTH,
  MAX_TEMPLATE_BODY_LENGTH,
  MAX_TEMPLATE_VALUE_LENGTH,
} from './templateValues.js';

export const MIN_CARD_COUNT = 2;
export const MAX_CARD_COUNT = 10;
export const MAX_FOOTER_LENGTH = 60;
export const MAX_BUTTON_TEXT_LENGTH = 25;
export const CARD_HEADER_TYPES = ['image', 'video'];

export const MESSAGE_LIMITS = {
  maxBodyLength: MAX_TEMPLATE_BODY_LENGTH,
  maxButtonCount: 3,
  maxCountsByButtonType: { quickReply: 3, url: 2, phone: 1, copyCode: 1 },
};
export const CARD_LIMITS = {
  maxBodyLength: MAX_CARD_BODY_LENGTH,
  maxButtonCount: 2,
  maxCountsByButtonType: { quickReply: 2, url: 2, phone: 1, copyCode: 0 },
};

const MAX_NAME_LENGTH = 512;
const MAX_CODE_EXPIRY_MINUTES = 90;
const SAMPLE_MIME_TYPES = ['image/jpeg', 'image/png', 'video/mp4', 'application/pdf'];
const BUTTON_URL_PATTERN = /^https?:\/\/[^\s/?#{}]+\.[^\s/?#{}]+([/?#][^\s{}]*(\{\{1\}\})?)?$/;

// A check is `[path, violation]`, with a falsy violation when the field is valid.
function prefixChecks(prefix, checks) {
  return checks.map(([path, violation]) => [`${prefix}.${path}`, violation]);
}

export function findNameViolation(name) {
  const hasValidCharacters = /^[a-z0-9_]*$/.test(name);
  return hasValidCharacters ? findLineViolation(name, { maxLength: MAX_NAME_LENGTH }) : createViolation('invalid-name');
}

export function findButtonCountViolation(buttonCount, { maxButtonCount }) {
  return buttonCount > maxButtonCount ? createViolation('too-many-buttons', { limit: maxButtonCount }) : null;
}

/** Returns why a section cannot hold `count` buttons of `type`, or null. */
export function findButtonTypeViolation({ type, count, category }, { maxCountsByButtonType }) {
  const limit = maxCountsByButtonType[type];
  if (count > limit) {
    return createViolation('too-many-of-type', { limit });
  }
  return type === 'copyCode' && category !== 'marketing' ? createViolation('copy-code-category') : null;
}

export function findCardCountViolation(cardCount) {
  const isInRange = cardCount >= MIN_CARD_COUNT && cardCount <= MAX_CARD_COUNT;
  return isInRange ? null : createViolation('card-count', { minimum: MIN_CARD_COUNT, limit: MAX_CARD_COUNT });
}

function findButtonListViolation(buttons, category, limits) {
  const types = buttons.map(({ type }) => type);
  const countButtons = (type) => types.filter((candidate) => candidate === type).length;
  const typeViolations = types.map((type) =>
    findButtonTypeViolation({ type, count: countButtons(type), category }, limits),
  );
  const replyGroups = types.filter((type, index) => type === 'quickReply' && types[index - 1] !== type);
  return (
    findButtonCountViolation(buttons.length, limits) ??
    typeViolations.find(Boolean) ??
    (replyGroups.length > 1 ? createViolation('separated-quick-replies') : null)
  );
}

function findUrlViolation(url) {
  return (
    findLineViolation(url, { maxLength: MAX_TEMPLATE_VALUE_LENGTH, maxVariableCount: 1 }) ??
    (BUTTON_URL_PATTERN.test(url) ? null : createViolation('invalid-url'))
  );
}

function listButtonChecks({ type, text, url, phone, sample }) {
  if (type === 'copyCode') {
    return [['sample', !CODE_PATTERN.test(sample) && createViolation('invalid-code')]];
  }
  return [
    ['text', findPlainLineViolation(text, { maxLength: MAX_BUTTON_TEXT_LENGTH })],
    ['url', type === 'url' && findUrlViolation(url)],
    ['sample', type === 'url' && listVariableNames(url).length > 0 && findSampleViolation(sample)],
    ['phone', type === 'phone' && !normalizePhoneNumber(phone) && createViolation('invalid-phone')],
  ];
}

function findSampleFileViolation({ headerType, headerFile }) {
  if (!headerFile) {
    return createViolation('file-required');
  }
  return SAMPLE_MIME_TYPES.includes(headerFile.mime) && getAttachmentKind(headerFile) === headerType
    ? findFileViolation(getChannelPolicy('whatsapp'), headerFile)
    : createViolation(`expected-${headerType}`);
}

function listSectionChecks(section, { category, limits, isBodyRequired }) {
  const { headerType, headerText, headerSample, body, bodySamples, buttons } = section;
  const hasTextHeader = headerType === 'text';
  return [
    [
      'headerText',
      hasTextHeader && findPlainLineViolation(headerText, { maxLength: MAX_HEADER_LENGTH, maxVariableCount: 1 }),
    ],
    ['headerSample', hasTextHeader && listVariableNames(headerText).length > 0 && findSampleViolation(headerSample)],
    ['headerFile', MEDIA_HEADER_TYPES.includes(headerType) && findSampleFileViolation(section)],
    ['body', isBodyRequired && findBodyViolation(body, limits.maxBodyLength)],
    ...listVariableNames(body).map((name, index) => [`bodySamples.${index}`, findSampleViolation(bodySamples[index])]),
    ['buttonList', findButtonListViolation(buttons, category, limits)],
    ...buttons.flatMap((button, index) => prefixChecks(`buttons.${index}`, listButtonChecks(button))),
  ];
}

function getCardStructure({ headerType, buttons }) {
  return [headerType, ...buttons.map(({ type }) => type)].join();
}

function hasPartBesidesBody({ headerType, footer, buttons }) {
  return headerType !== 'none' || footer !== '' || buttons.length > 0;
}

function findCarouselViolation(draft) {
  const { category, cards } = draft;
  if (category !== 'marketing') {
    return createViolation('carousel-category');
  }
  if (hasPartBesidesBody(draft)) {
    return createViolation('carousel-parts');
  }
  const isUniform = new Set(cards.map(getCardStructure)).size === 1 && CARD_HEADER_TYPES.includes(cards[0].headerType);
  return findCardCountViolation(cards.length) ?? (isUniform ? null : createViolation('card-structure'));
}

function listMessageChecks(draft) {
  const { category, footer, cards } = draft;
  const cardOptions = { category, limits: CARD_LIMITS, isBodyRequired: cards.some(({ body }) => body !== '') };
  return [
    ...listSectionChecks(draft, { category, limits: MESSAGE_LIMITS, isBodyRequired: true }),
    ['footer', footer !== '' && findLineViolation(footer, { maxLength: MAX_FOOTER_LENGTH })],
    ['cardList', cards.length > 0 && findCarouselViolation(draft)],
    ...cards.flatMap((card, index) => prefixChecks(`cards.${index}`, listSectionChecks(card, cardOptions))),
  ];
}

function listAuthenticationChecks(draft) {
  const { body, cards, codeButtonText, codeExpiryMinutes } = draft;
  const hasOwnContent = hasPartBesidesBody(draft) || body !== '' || cards.length > 0;
  const isValidExpiry = /^([1-9]\d*)?$/.test(codeExpiryMinutes) && Number(codeExpiryMinutes) <= MAX_CODE_EXPIRY_MINUTES;
  return [
    ['category', hasOwnContent && createViolation('code-button-only')],
    [
      'codeButtonText',
      codeButtonText !== '' && findPlainLineViolation(codeButtonText, { maxLength: MAX_BUTTON_TEXT_LENGTH }),
    ],
    ['codeExpiryMinutes', !isValidExpiry && createViolation('invalid-expiry', { limit: MAX_CODE_EXPIRY_MINUTES })],
  ];
}

/**
 * Returns `{ path, reason, details }` for each field of `draft` that prevents its submission. A rule about a whole
 * list has the path `buttonList` or `cardList`.
 */
export function listDraftViolations(draft) {
  const checks = draft.category === 'authentication' ? listAuthenticationChecks(draft) : listMessageChecks(draft);
  return [['name', findNameViolation(draft.name)], ...checks]
    .filter(([, violation]) => violation)
    .map(([path, violation]) => ({ path, ...violation }));
}
