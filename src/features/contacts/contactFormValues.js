import { CONTACT_FIELD_SCHEMAS, MAX_TAG_COUNT, phoneEntrySchema, resolvePhoneEntry } from '@dostika/domain/contacts';
import { mailboxSchema } from '@dostika/domain/emails';
import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { MAX_TAG_LENGTH } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

// The form keeps blank phone and email rows, and `tagText`: what is typed in the tag field but not yet added.

export const TAG_SEPARATOR_PATTERN = /[,،]/;

export function addTags(tags, tagText) {
  const typedTags = tagText.split(TAG_SEPARATOR_PATTERN).map((tag) => tag.trim());
  return [...new Set([...tags, ...typedTags.filter(Boolean)])];
}

export function createContactFormSchema(storedPhones) {
  const isBlankOrPhone = (entry) => entry.number === '' || resolvePhoneEntry(entry, storedPhones) !== null;
  const isBlankOrEmail = (text) => text.trim() === '' || mailboxSchema.safeParse(text).success;

  return z
    .object({
      name: CONTACT_FIELD_SCHEMAS.name,
      phones: z.array(phoneEntrySchema.check(z.refine(isBlankOrPhone, 'invalid-phone'))),
      emails: z.array(z.string().check(z.refine(isBlankOrEmail, 'invalid-email'))),
      company: z.nullable(z.object({ id: z.string() })),
      tags: z.array(z.string()),
      tagText: z.string().check(z.maxLength(MAX_TAG_LENGTH, 'too-long')),
    })
    .check(
      z.refine(({ tags, tagText }) => addTags(tags, tagText).length <= MAX_TAG_COUNT, {
        path: ['tagText'],
        error: 'too-many',
      }),
    );
}

/** `contact` may be partial. */
export function createContactFormValues(contact, country) {
  const { name, phones = [], emails = [], tags = [], companyId, companyName } = contact;
  const numbers = phones.length > 0 ? phones.map(formatPhoneNumber) : [''];
  return {
    name: name ?? '',
    phones: numbers.map((number) => ({ number, country })),
    emails: emails.length > 0 ? emails : [''],
    company: companyId ? { id: companyId, name: companyName } : null,
    tags,
    tagText: '',
  };
}

export function convertToContactInput({ name, phones, emails, company, tags, tagText }) {
  return {
    name,
    phones: phones.filter(({ number }) => number !== ''),
    emails: emails.filter((email) => email.trim() !== ''),
    companyId: company?.id ?? null,
    tags: addTags(tags, tagText),
  };
}
