import { AsYouType, parseDigits } from 'libphonenumber-js/min';

import { normalizePhoneNumber } from './phoneNumbers.js';

export const MAX_DIAL_STRING_LENGTH = 32;
export const MAX_EXTENSION_LENGTH = 6;

const MIN_INTERNATIONAL_LENGTH = 11;
const DIAL_STRING_PATTERN = /^\+?[\d*#]+$/;
// A number copied from an address book also has Unicode hyphens and direction marks.
const SEPARATOR_PATTERN = /^tel:|[\s()./\u2010-\u2015\u200E\u200F\u202A-\u202E\u2066-\u2069-]/g;

function isExtensionOrFeatureCode(dialString) {
  return /[*#]/.test(dialString) || (!dialString.startsWith('+') && dialString.length <= MAX_EXTENSION_LENGTH);
}

/** Returns the keys that `text` stands for, without separators, or null when it cannot be dialled. */
export function parseDialString(text) {
  const characters = [...text.trim().replace(SEPARATOR_PATTERN, '')];
  const dialString = characters.map((character) => parseDigits(character) || character).join('');
  return dialString.length <= MAX_DIAL_STRING_LENGTH && DIAL_STRING_PATTERN.test(dialString) ? dialString : null;
}

/** Like `parseDialString`, with a valid phone number in E.164. Anything else is left to the PBX's dial plan. */
export function normalizeDialString(text, country) {
  const dialString = parseDialString(text);
  if (dialString === null || isExtensionOrFeatureCode(dialString)) {
    return dialString;
  }
  return normalizePhoneNumber(dialString, country) ?? dialString;
}

/** Returns an empty string for a withheld caller ID. Some carriers send an international number without its plus. */
export function normalizeCallerId(callerId, country) {
  const number = normalizeDialString(callerId, country) ?? '';
  const mayLackPlus = /^\d+$/.test(number) && number.length >= MIN_INTERNATIONAL_LENGTH;
  return mayLackPlus ? (normalizePhoneNumber(`+${number}`) ?? number) : number;
}

/** Groups the digits of a number that may be incomplete. */
export function formatDialString(dialString, country) {
  return isExtensionOrFeatureCode(dialString) ? dialString : new AsYouType(country).input(dialString);
}
