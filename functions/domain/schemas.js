import * as z from 'zod/mini';

// A schema's error message is a stable code. Forms translate it as `validation.<code>`.

export const TOTP_CODE_LENGTH = 6;
export const MAX_NOTE_LENGTH = 4096;
export const MAX_TAG_LENGTH = 40;
export const MAX_COUNTED_USERS = 30;

// Firestore reserves ids of the form __name__.
export const documentIdSchema = z.string().check(z.regex(/^(?!__)[\w-]{1,128}$/, 'invalid-id'));

/** No later check, such as a pattern, runs on a text that is too long. */
export function createTextSchema(maxLength) {
  return z.string().check(z.trim(), z.maxLength(maxLength, { error: 'too-long', abort: true }));
}

export function createRequiredTextSchema(maxLength) {
  return createTextSchema(maxLength).check(z.minLength(1, 'required'));
}

export const emailSchema = z.pipe(createRequiredTextSchema(254).check(z.toLowerCase()), z.email('invalid-email'));

export const totpCodeSchema = z
  .string()
  .check(z.length(TOTP_CODE_LENGTH, 'invalid-code'), z.regex(/^\d+$/, 'invalid-code'));

export const recoveryCodeSchema = createRequiredTextSchema(32);
