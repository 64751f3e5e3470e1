import { isSupportedCountry } from 'libphonenumber-js/min';
import * as z from 'zod/mini';

import { MAX_EXTENSION_LENGTH } from './dialStrings.js';
import { ROLES } from './roles.js';
import { createRequiredTextSchema, createTextSchema, documentIdSchema, emailSchema } from './schemas.js';

export const LANGUAGES = ['tr', 'en', 'de', 'fr', 'ru', 'es', 'ar', 'uz'];
export const MAX_INVITED_ADDRESSES = 50;
export const DEFAULT_SLA_TARGET_MINUTES = 15;
/** Phones load this many channels and teams. */
export const MAX_CHANNEL_COUNT = 200;
export const MAX_TEAM_COUNT = 200;

const MAX_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
const MAX_TEAM_SIZE = 500;
const MAX_SLA_TARGET_MINUTES = 7 * 24 * 60;

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const roleSchema = z.enum(ROLES);
export const accessCodeSchema = createRequiredTextSchema(40);
export const passwordSchema = z
  .string()
  .check(z.minLength(MIN_PASSWORD_LENGTH, 'password-too-short'), z.maxLength(MAX_PASSWORD_LENGTH, 'too-long'));

/** An empty extension means that the user has none. */
export const extensionSchema = createTextSchema(MAX_EXTENSION_LENGTH).check(z.regex(/^\d*$/, 'invalid-extension'));

export const invitationsSchema = z
  .strictObject({
    emails: z
      .array(emailSchema)
      .check(z.minLength(1, 'required'), z.maxLength(MAX_INVITED_ADDRESSES, 'too-many-addresses')),
    role: roleSchema,
    teamIds: z.array(documentIdSchema).check(z.maxLength(MAX_TEAM_COUNT)),
    extension: extensionSchema,
    language: z.enum(LANGUAGES),
  })
  .check(
    z.refine(({ emails, extension }) => extension === '' || emails.length === 1, {
      path: ['extension'],
      error: 'extension-for-one',
    }),
  );

export const teamSchema = z.strictObject({
  name: nameSchema,
  memberIds: z.array(documentIdSchema).check(z.maxLength(MAX_TEAM_SIZE)),
});

export const workspaceSettingsSchema = z.strictObject({
  name: nameSchema,
  defaultLanguage: z.enum(LANGUAGES, `expected one of ${LANGUAGES.join(', ')}`),
  defaultCountry: z.string().check(z.refine(isSupportedCountry, 'expected an ISO 3166 code such as TR'), z.length(2)),
  timeZone: createRequiredTextSchema(64).check(z.refine(isTimeZone, 'expected an IANA name such as Europe/Istanbul')),
  slaTargetMinutes: z.pipe(
    z.coerce.number('invalid-sla-target'),
    z
      .int('invalid-sla-target')
      .check(z.gte(1, 'invalid-sla-target'), z.lte(MAX_SLA_TARGET_MINUTES, 'invalid-sla-target')),
  ),
});

/** Splits addresses as people paste them: on lines, with commas or semicolons, or as `Name <address>`. */
export function splitEmailAddresses(text) {
  const addresses = text.replace(/("[^"]*"|[^,;\n<>@])*<([^<>]*)>/g, ' $2 ').split(/[\s,;]+/);
  return [...new Set(addresses.filter(Boolean).map((address) => address.toLowerCase()))];
}
