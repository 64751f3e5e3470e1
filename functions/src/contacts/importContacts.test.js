import { formatContactsCsv } from '@dostika/domain/contactExport';

import { createContactFixture } from '../../../tests/support/createContactFixture.js';
import { importCsv } from '../../../tests/support/importCsv.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const HEADER = 'Name,Phone,Email,Company,Tags';
const backend = setUpBackend();

async function createFixture() {
  const fixture = createContactFixture(await backend.createWorkspace());
  const { admin, runOperationAs } = fixture;
  const importText = (text) => importCsv(text, (contacts) => runOperationAs(admin, 'importContacts', { contacts }));
  return {
    ...fixture,
    importText,
    importRows: (...lines) => importText([HEADER, ...lines].join('\n')),
    exportPage: (cursor) => runOperationAs(admin, 'exportContacts', { cursor }),
  };
}

test('a message from an imported phone is linked to its contact', async () => {
  const { importRows, createConversation } = await createFixture();

  await importRows('Ece Kaya,0555 111 22 33');

  expect(await createConversation({ waId: '905551112233' })).toMatchObject({ contactName: 'Ece Kaya' });
});

test('importing a file again after an interruption adds only the remaining rows', async () => {
  const { importRows, listDocuments } = await createFixture();
  const lines = Array.from({ length: 120 }, (_, index) => `Person ${index},,person${index}@example.org,Ege,VIP`);
  await importRows(...lines.slice(0, 100));

  expect(await importRows(...lines)).toMatchObject({ created: 20, updated: 0, unchanged: 100 });
  expect(await listDocuments('contacts')).toHaveLength(120);
});

test('concurrent imports of one file create each record once', async () => {
  const { importRows, listDocuments } = await createFixture();

  await Promise.all([importRows('Ece,05551112233,,Ege'), importRows('Ece,05551112233,,Ege')]);

  expect(await listDocuments('contacts')).toHaveLength(1);
  expect(await listDocuments('companies')).toHaveLength(1);
});

test('a stored contact keeps its details and gains the new ones', async () => {
  const { importRows, createContact, listDocuments } = await createFixture();
  await createContact({ name: 'Ece Kaya', phones: [{ number: '+905551112233' }], tags: ['VIP'] });

  await importRows('E. Kaya,05551112233,ece@example.org,Ege,Retail');

  expect(await listDocuments('contacts')).toMatchObject([
    { name: 'Ece Kaya', emails: ['ece@example.org'], companyName: 'Ege', tags: ['VIP', 'Retail'] },
  ]);
});

test('colleagues who share a phone stay separate', async () => {
  const { importRows } = await createFixture();

  expect(await importRows('Ece,02125551122,ece@example.org', 'Ali,02125551122,ali@example.org')).toMatchObject({
    created: 2,
  });
});

test('a company name is matched without regard to case', async () => {
  const { importRows, createCompany, listDocuments } = await createFixture();
  const companyId = await createCompany({ name: 'Marmara' });

  await importRows('Ece,05551112233,,MARMARA');

  expect(await listDocuments('contacts')).toMatchObject([{ companyId, companyName: 'Marmara' }]);
});

test('a row that would exceed the tag limit of a stored contact is refused', async () => {
  const { importRows, createContact } = await createFixture();
  await createContact({ emails: ['ece@example.org'], tags: Array.from({ length: 20 }, (_, index) => `tag${index}`) });

  const { refusedRows } = await importRows('Ece,,ece@example.org,,VIP');

  expect(refusedRows).toMatchObject([{ rowNumber: 2, refusal: { reason: 'too-many' } }]);
});

test('an export imports into another workspace unchanged', async () => {
  const [source, target] = await Promise.all([createFixture(), createFixture()]);
  const phones = [{ number: '+905551112233' }, { number: '+4915123456789' }];
  const companyId = await source.createCompany({ name: '@Ege; "Ltd"' });
  await source.createContact({ name: '=SUM(A1)', phones, companyId, tags: ['-10%', 'a, b', '"c"', 'd ::: e'] });
  await source.createContact({ name: "'=Çağla", phones, emails: ['a@example.org', 'b@example.org'] });
  await source.createContact({ name: 'أحمد' });
  await source.createConversation({ waId: '99912345678' });
  const { contacts } = await source.exportPage();

  await target.importText(formatContactsCsv(contacts));

  expect((await target.exportPage()).contacts).toEqual(contacts);
});

test('an export from before a merge does not restore the duplicate', async () => {
  const { admin, runOperationAs, createContact, exportPage, importText } = await createFixture();
  const [contactId, duplicateId] = await Promise.all([createContact(), createContact()]);
  const text = formatContactsCsv((await exportPage()).contacts);
  await runOperationAs(admin, 'mergeContacts', { contactId, duplicateId });

  expect(await importText(text)).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
});

test('an export continues after a full page', async () => {
  const { storeDocuments, exportPage } = await createFixture();
  await storeDocuments('contacts', 1001, () => ({ name: 'Ece' }));

  const secondPage = await exportPage((await exportPage()).nextCursor);

  expect(secondPage).toEqual({ contacts: [{ id: 'contacts-999', name: 'Ece' }], nextCursor: null });
});
