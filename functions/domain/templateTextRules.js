import { countCharacters } from './channelPolicies.js';
import { listVariableNames } from './templates.js';

// Each function returns the first broken rule as `{ reason, details }`, or null.

const NUMBERED_VARIABLE_PATTERN = /{{\d+}}/g;
const MAX_EMOJI_COUNT = 10;
const MAX_SAMPLE_LENGTH = 200;

export function createViolation(reason, details = {}) {
  return { reason, details };
}

function findTextViolation(text, { maxLength, maxVariableCount }) {
  if (text === '') {
    return createViolation('required');
  }
  if (countCharacters(text) > maxLength) {
    return createViolation('too-long', { limit: maxLength });
  }
  const names = listVariableNames(text);
  if (names.length > maxVariableCount) {
    return createViolation(maxVariableCount === 0 ? 'variable-not-allowed' : 'single-variable');
  }
  if (/{{|}}/.test(text.replace(NUMBERED_VARIABLE_PATTERN, ''))) {
    return createViolation('malformed-variable');
  }
  return names.every((name, index) => name === String(index + 1)) ? null : createViolation('variable-order');
}

export function findLineViolation(text, { maxLength, maxVariableCount = 0 }) {
  return /[\n\t]/.test(text)
    ? createViolation('single-line')
    : findTextViolation(text, { maxLength, maxVariableCount });
}

/** A header and a button label allow neither formatting nor emoji. */
export function findPlainLineViolation(text, limits) {
  const hasDecoration = /[*_~`]|\p{Emoji_Presentation}/u.test(text);
  return findLineViolation(text, limits) ?? (hasDecoration ? createViolation('plain-text') : null);
}

export function findSampleViolation(sample = '') {
  return sample === ''
    ? createViolation('sample-required')
    : findLineViolation(sample, { maxLength: MAX_SAMPLE_LENGTH });
}

export function findBodyViolation(text, maxLength) {
  const violation = findTextViolation(text, { maxLength, maxVariableCount: Infinity });
  if (violation) {
    return violation;
  }
  if (/^{{|}}$/.test(text)) {
    return createViolation('variable-at-edge');
  }
  if (/}}\s*{{/.test(text)) {
    return createViolation('adjacent-variables');
  }
  if (/\n{3}/.test(text)) {
    return createViolation('blank-lines');
  }
  // A skin tone, a joined part and the second letter of a flag do not start another emoji.
  const emojis = text.match(/\p{Regional_Indicator}{2}|\p{Emoji_Presentation}(\p{Emoji_Modifier}|\u200d.)*/gu) ?? [];
  return emojis.length > MAX_EMOJI_COUNT ? createViolation('too-many-emoji', { limit: MAX_EMOJI_COUNT }) : null;
}
