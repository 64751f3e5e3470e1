import { guessColumnFields } from '@dostika/domain/contactColumns';
import { createContactImport } from '@dostika/domain/contactImport';
import { readContactTable } from '@dostika/domain/contactTable';

/** Prepares the import of `text` with the guessed columns, and Türkiye as the country. */
export function createCsvImport(text, sendContacts) {
  const { headers, rows } = readContactTable(Buffer.from(text));
  return createContactImport(rows, { columnFields: guessColumnFields(headers), defaultCountry: 'TR' }, sendContacts);
}

export async function importCsv(text, sendContacts) {
  const contactImport = createCsvImport(text, sendContacts);
  while (contactImport.hasNextBatch()) {
    await contactImport.importNextBatch();
  }
  return { ...contactImport.getProgress().outcomeCounts, refusedRows: contactImport.listRefusedRows() };
}
