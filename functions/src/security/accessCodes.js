import { createHash, randomInt } from 'node:crypto';

// Omits the characters that are misread on paper: 0, O, 1, I and L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const ACCESS_CODE_VALIDITY_MS = 7 * 24 * 60 * 60 * 1000;

export function generateReadableCode(groupCount, groupLength) {
  const generateGroup = () => Array.from({ length: groupLength }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: groupCount }, generateGroup).join('-');
}

/** Removes the case, spaces and hyphens with which a person typed a code. */
export function normalizeCode(code) {
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** An invitation or MFA reset code. Its 79 bits cannot be guessed, so it needs no attempt limit or keyed hash. */
export function generateAccessCode() {
  return generateReadableCode(4, 4);
}

export function hashAccessCode(code) {
  return createHash('sha256').update(normalizeCode(code)).digest('base64url');
}
