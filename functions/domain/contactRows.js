import * as z from 'zod/mini';

import { parseListCell } from './contactExport.js';
import { isWithinContactLimits } from './contactMerging.js';
import { CONTACT_FIELD_SCHEMAS, MAX_ADDRESS_COUNT, MAX_NAME_LENGTH } from './contacts.js';
import { truncateCell } from './csv.js';
import { mailboxSchema } from './emails.js';
import { normalizePhoneNumber } from './phoneNumbers.js';
import { createTextSchema, documentIdSchema, MAX_TAG_LENGTH } from './schemas.js';

const MAX_CELL_LENGTH = 3000;

const SCIENTIFIC_NOTATION_PATTERN = /\d(?:[.,]\d+)?E\+?\d+/i;
// A spreadsheet keeps a phone as text with ="0555…" or '0555…, and an address book adds direction marks.
const PHONE_MARKUP_PATTERN = /^['=]|["\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const ZERO_DECIMALS_PATTERN = /^(\+?\d{9,})[.,]0+$/;

// A provider can deliver a phone that fails validation, and its export must import again.
const storedPhoneSchema = z.string().check(z.regex(/^\+\d{4,20}$/));

export const importedContactSchema = z.strictObject({
  contactId: z.nullable(documentIdSchema),
  name: createTextSchema(MAX_NAME_LENGTH),
  phones: z.array(storedPhoneSchema).check(z.maxLength(MAX_ADDRESS_COUNT)),
  emails: z.array(mailboxSchema).check(z.maxLength(MAX_ADDRESS_COUNT)),
  companyName: createTextSchema(MAX_NAME_LENGTH),
  tags: CONTACT_FIELD_SCHEMAS.tags,
});

class RowError extends Error {
  constructor(reason, value = '') {
    super(`Row refused with reason ${reason}`);
    this.refusal = { reason, value: truncateCell(value) };
  }
}

function assertLength(text, maxLength) {
  if (text.length > maxLength) {
    throw new RowError('too-long', text);
  }
}

function splitPhones(cell) {
  // The digits are already lost, so the number cannot be repaired.
  if (SCIENTIFIC_NOTATION_PATTERN.test(cell)) {
    throw new RowError('scientific-phone', cell);
  }
  return parseListCell(cell.replace(PHONE_MARKUP_PATTERN, '').replace(ZERO_DECIMALS_PATTERN, '$1'));
}

function convertPhone(text, { country, countryCell, isExported }) {
  if (isExported && storedPhoneSchema.safeParse(text).success) {
    return text;
  }
  if (!country && !text.startsWith('+')) {
    throw new RowError('unknown-country', countryCell);
  }
  const phone = normalizePhoneNumber(text, country);
  if (phone === null) {
    throw new RowError('invalid-phone', text);
  }
  return phone;
}

function convertEmail(text) {
  const result = mailboxSchema.safeParse(text);
  if (!result.success) {
    throw new RowError('invalid-email', text);
  }
  return result.data;
}

// Beside a first or last name column, "Name" holds either the whole name or its other part, as in Vorname and Name.
function joinName({ name, firstName, lastName }) {
  const isWholeName = firstName && lastName ? name !== '' : ` ${name} `.includes(` ${firstName || lastName} `);
  return isWholeName ? name : [firstName, name, lastName].filter(Boolean).join(' ');
}

function readContact(cells, { columnFields, defaultCountry, findCountry }) {
  const listCells = (field) => cells.filter((cell, index) => cell !== '' && columnFields[index] === field);
  const [contactId = null] = listCells('contactId');
  const isExported = contactId !== null;
  // A spreadsheet cell can hold line breaks and no-break spaces. An export is read exactly as it was written.
  const cleanText = (text) => (isExported ? text : text.replace(/\s+/g, ' '));
  const getText = (field) => cleanText(listCells(field).join(' '));
  const countryCell = getText('country');
  const options = {
    country: countryCell ? findCountry(countryCell) : defaultCountry,
    countryCell,
    isExported,
  };

  const phones = listCells('phones')
    .flatMap(splitPhones)
    .map((text) => convertPhone(text, options));
  const emails = listCells('emails').flatMap(parseListCell).map(convertEmail);
  const name = joinName({ name: getText('name'), firstName: getText('firstName'), lastName: getText('lastName') });
  return {
    contactId,
    name: name || (phones[0] ?? emails[0] ?? ''),
    phones: [...new Set(phones)],
    emails: [...new Set(emails)],
    companyName: getText('companyName'),
    tags: [...new Set(listCells('tags').flatMap(parseListCell))],
  };
}

function validateCells(cells, columnFields) {
  const extraCell = cells.slice(columnFields.length).find(Boolean);
  if (extraCell) {
    throw new RowError('extra-cells', extraCell);
  }
  cells.filter((cell, index) => columnFields[index]).forEach((cell) => assertLength(cell, MAX_CELL_LENGTH));
}

function validateContact(contact) {
  const { contactId, name, phones, emails, companyName, tags } = contact;
  if (contactId === null && phones.length + emails.length === 0) {
    throw new RowError('no-address');
  }
  if (contactId !== null && !documentIdSchema.safeParse(contactId).success) {
    throw new RowError('invalid-id', contactId);
  }
  if (!isWithinContactLimits(contact)) {
    throw new RowError('too-many');
  }
  assertLength(name, MAX_NAME_LENGTH);
  assertLength(companyName, MAX_NAME_LENGTH);
  tags.forEach((tag) => assertLength(tag, MAX_TAG_LENGTH));
}

/**
 * Returns `{ contact }`, or `{ refusal: { reason, value } }`. `options` is `{ columnFields, defaultCountry,
 * findCountry }`, where `findCountry(cell)` returns an ISO 3166 code or undefined.
 */
export function convertContactRow(cells, options) {
  try {
    validateCells(cells, options.columnFields);
    const contact = readContact(cells, options);
    validateContact(contact);
    return { contact };
  } catch (error) {
    if (error instanceof RowError) {
      return { refusal: error.refusal };
    }
    throw error;
  }
}
