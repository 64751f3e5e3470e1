import * as z from 'zod/mini';

import { mailboxSchema } from './emails.js';
import { normalizePhoneNumber } from './phoneNumbers.js';
import {
  createRequiredTextSchema,
  createTextSchema,
  documentIdSchema,
  MAX_NOTE_LENGTH,
  MAX_TAG_LENGTH,
} from './schemas.js';
import { normalizeSearchText } from './searchText.js';

export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_COUNT = 10;
export const MAX_TAG_COUNT = 20;

const DOMAIN_PATTERN = /^(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;

export const phoneEntrySchema = z.strictObject({
  number: createTextSchema(64),
  country: z.nullish(z.string().check(z.length(2))),
});

export const CONTACT_FIELD_SCHEMAS = {
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  phones: z.array(phoneEntrySchema).check(z.maxLength(MAX_ADDRESS_COUNT, 'too-many')),
  emails: z.array(mailboxSchema).check(z.maxLength(MAX_ADDRESS_COUNT, 'too-many')),
  tags: z.array(createRequiredTextSchema(MAX_TAG_LENGTH)).check(z.maxLength(MAX_TAG_COUNT, 'too-many')),
  companyId: z.nullable(documentIdSchema),
};

// People paste a whole address, such as https://www.example.org/about.
function extractDomain(text) {
  return (
    text
      ?.toLowerCase()
      .replace(/^https?:\/\//, '')
      .replace(/^www\./, '')
      .split('/')[0] || null
  );
}

export const companySchema = z.strictObject({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  domain: z
    .pipe(z.nullable(createTextSchema(253)), z.transform(extractDomain))
    .check(z.refine((domain) => domain === null || DOMAIN_PATTERN.test(domain), 'invalid-domain')),
  notes: createTextSchema(MAX_NOTE_LENGTH),
});

/**
 * Returns a phone entry in E.164, or null when it is invalid. A provider can deliver a number that fails validation,
 * so one of `storedPhones` is always accepted.
 */
export function resolvePhoneEntry({ number, country }, storedPhones = []) {
  const compactNumber = number.replace(/\s/g, '');
  return storedPhones.includes(compactNumber) ? compactNumber : normalizePhoneNumber(number, country);
}

/** Returns the key of alphabetical lists. A name without letters, such as a phone number, sorts last. */
export function getSortName(name) {
  const normalizedName = normalizeSearchText(name);
  const letterIndex = normalizedName.search(/\p{L}/u);
  return letterIndex === -1 ? `\uFFFD${normalizedName}` : normalizedName.slice(letterIndex);
}
