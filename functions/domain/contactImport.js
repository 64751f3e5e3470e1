import { findDuplicate, indexAddresses } from './contactMerging.js';
import { convertContactRow } from './contactRows.js';

export const IMPORT_BATCH_SIZE = 100;
// The search tokens of each phone, email and tag are index entries, which count toward a commit's limit of 10 MiB.
const MAX_BATCH_VALUE_COUNT = 1000;

/** Returns a function that adds `contact` or `refusal` to each row of a file in turn. It refuses a repeated contact. */
export function createRowConverter(options) {
  const earlierContacts = { contactsById: new Map(), contactsByAddress: new Map() };

  return (row) => {
    const { contact, refusal } = convertContactRow(row.cells, options);
    if (refusal) {
      return { ...row, refusal };
    }
    const duplicate = findDuplicate(contact, earlierContacts);
    if (duplicate) {
      return { ...row, refusal: { reason: 'duplicate', value: duplicate.rowNumber } };
    }
    const indexedContact = { ...contact, rowNumber: row.rowNumber };
    earlierContacts.contactsById.set(contact.contactId, indexedContact);
    indexAddresses(indexedContact, earlierContacts.contactsByAddress);
    return { ...row, contact };
  };
}

/**
 * Imports `rows` a batch at a time, so that a large file never blocks the screen. `sendContacts(contacts)` resolves to
 * the result of the `importContacts` operation. After it rejects, `importNextBatch` sends the same batch again.
 */
export function createContactImport(rows, options, sendContacts) {
  const convertRow = createRowConverter(options);
  const outcomeCounts = { created: 0, updated: 0, unchanged: 0 };
  const refusedRows = [];
  let processedCount = 0;
  let pendingRows = null;

  function recordOutcome({ rowNumber, cells, refusal }, outcome) {
    if (outcome in outcomeCounts) {
      outcomeCounts[outcome] += 1;
    } else {
      refusedRows.push({ rowNumber, cells, refusal: refusal ?? { reason: outcome } });
    }
  }

  function convertNextRows() {
    const convertedRows = [];
    let valueCount = 0;
    for (const row of rows.slice(processedCount, processedCount + IMPORT_BATCH_SIZE)) {
      const convertedRow = convertRow(row);
      const { phones = [], emails = [], tags = [] } = convertedRow.contact ?? {};
      convertedRows.push(convertedRow);
      valueCount += phones.length + emails.length + tags.length;
      if (valueCount >= MAX_BATCH_VALUE_COUNT) {
        break;
      }
    }
    return convertedRows;
  }

  async function importNextBatch() {
    pendingRows ??= convertNextRows();
    const validRows = pendingRows.filter(({ contact }) => contact);
    const outcomes = validRows.length > 0 ? (await sendContacts(validRows.map(({ contact }) => contact))).outcomes : [];

    const outcomesByRow = new Map(validRows.map((row, index) => [row, outcomes[index]]));
    pendingRows.forEach((row) => recordOutcome(row, outcomesByRow.get(row)));
    processedCount += pendingRows.length;
    pendingRows = null;
  }

  return {
    importNextBatch,
    hasNextBatch: () => processedCount < rows.length,
    getProgress: () => ({
      rowCount: rows.length,
      processedCount,
      outcomeCounts: { ...outcomeCounts, refused: refusedRows.length },
    }),
    listRefusedRows: () => [...refusedRows],
  };
}
