import { createCsvImport, importCsv } from '../../tests/support/importCsv.js';
import { assignColumnField, guessColumnFields } from './contactColumns.js';
import { formatContactsCsv } from './contactExport.js';
import { convertContactRow } from './contactRows.js';
import { readContactTable } from './contactTable.js';

const acceptContacts = async (contacts) => ({ outcomes: contacts.map(() => 'created') });

async function readContacts(text) {
  const sendContacts = jest.fn(acceptContacts);
  const { refusedRows } = await importCsv(text, sendContacts);
  return { contacts: sendContacts.mock.calls.flat(2), refusedRows };
}

test.each([
  ['no irregularity', 'Phone,Name\n+905551112233,Çağla Işık\n'],
  ['semicolons', 'Phone;Name\n+905551112233;Çağla Işık'],
  ['tabs', 'Phone\tName\n+905551112233\tÇağla Işık'],
  ['a BOM', '\uFEFF"Phone",Name\n+905551112233,Çağla Işık'],
  ['CRLF', 'Phone,Name\r\n+905551112233,Çağla Işık\r\n'],
  ['other header case', ' PHONE ,name\n+905551112233,Çağla Işık'],
  ['empty rows', '\n,\nPhone,Name\n\n , \n+905551112233,Çağla Işık\n,\n'],
  ['a title above the header', 'Customers, by city, 2027\n\nPhone;Name\n+905551112233;Çağla Işık'],
  ['a sep= line', 'sep=;\nPhone;Name\n+905551112233;Çağla Işık'],
  ['a line break and a no-break space in a name', 'Phone,Name\n+905551112233,"Çağla\u00A0\nIşık"'],
  ['Turkish headers', 'ADI;SOYADI;CEP TELEFONU\nÇağla;Işık;0555 111 22 33'],
  ['Name as the last name', 'Name;Vorname;Telefon\nIşık;Çağla;0555 111 22 33'],
  ['a whole name beside its parts', 'Name,Given Name,Family Name,Phone 1 - Value\nÇağla Işık,Çağla,Işık,05551112233'],
  ['a phone stored as a number', 'Phone,Name\n905551112233.0,Çağla Işık'],
  ['a phone stored as a text formula', 'Phone,Name\n="05551112233",Çağla Işık'],
])('a file with %s gives the clean result', async (description, text) => {
  expect(await readContacts(text)).toEqual({
    contacts: [
      { contactId: null, name: 'Çağla Işık', phones: ['+905551112233'], emails: [], companyName: '', tags: [] },
    ],
    refusedRows: [],
  });
});

test.each([
  ['in Windows-1252', 'csv-not-utf8', () => Buffer.from('Name,Phone\nMüller,05551112233', 'latin1')],
  ['in UTF-16', 'csv-not-utf8', () => Buffer.from('\uFEFFName,Phone\nEce,05551112233', 'utf16le')],
  ['in UTF-16 without a BOM', 'csv-not-utf8', () => Buffer.from('Name,Phone\nEce,05551112233', 'utf16le')],
  ['without content', 'csv-empty', () => ''],
  ['with only a header', 'csv-empty', () => 'Name,Phone\n'],
  ['with an unclosed quote', 'csv-invalid-quotes', () => 'Name,Phone\n"Ece,05551112233\nAli,05551112234'],
  ['of 50,001 rows', 'csv-too-many-rows', () => `Name,Phone\n${'Ece,05551112233\n'.repeat(50001)}`],
  ['of 201 columns', 'csv-too-many-columns', () => `Name${',Phone'.repeat(200)}\nEce,05551112233`],
  ['over 20 MB', 'csv-too-large', () => Buffer.alloc(20 * 1024 * 1024 + 1)],
])('a file %s is refused as %s', async (description, reason, createContent) => {
  await expect(readContacts(createContent())).rejects.toMatchObject({ details: { reason } });
});

test('contacts with 20 addresses and tags each are sent in batches of 50', async () => {
  const sendContacts = jest.fn(acceptContacts);
  const listValues = (formatValue) => `"${Array.from({ length: 10 }, (_, index) => formatValue(index))}"`;
  const rows = Array.from({ length: 100 }, (_, rowIndex) =>
    ['Ece', listValues((index) => `ece${rowIndex}.${index}@example.org`), listValues((index) => `tag${index}`)].join(),
  );

  await importCsv(['Name,Email,Tags', ...rows].join('\n'), sendContacts);

  expect(sendContacts.mock.calls.map(([contacts]) => contacts.length)).toEqual([50, 50]);
});

test('a file of 50,000 rows is read in full', () => {
  const { rows } = readContactTable(Buffer.from(`Title\nName,Phone\n${'Ece,05551112233\n'.repeat(50000)}`));

  expect(rows).toHaveLength(50000);
});

test.each([
  ['no header', 'Ece,05551112233', ['', '']],
  ['one known header below a title', 'Kundenliste;01.05.2025\nKunde;Telefon\nEce;05551112233', ['Kunde', 'Telefon']],
  ['unknown headers below a title', 'Klanten\nNaam,Nummer\nEce,05551112233', ['Naam', 'Nummer']],
])('a file with %s keeps its first contact', (description, text, headers) => {
  expect(readContactTable(Buffer.from(text))).toMatchObject({ headers, rows: [{ cells: ['Ece', '05551112233'] }] });
});

test.each([
  ['Ali;9.05551E+11;', 'scientific-phone', '9.05551E+11'],
  ['Ali;9,05551E+11;', 'scientific-phone', '9,05551E+11'],
  ['Ali;0555 111;', 'invalid-phone', '0555 111'],
  ['Ali;;ali@', 'invalid-email', 'ali@'],
  ['Total: 1;;', 'no-address', ''],
  ['Ali;05551112234;;Kaya', 'extra-cells', 'Kaya'],
  [`${'a'.repeat(201)};05551112234;`, 'too-long', 'a'.repeat(60)],
  ['Ece K.;+90 555 111 22 33;', 'duplicate', 2],
])('row %# is refused with its row number and cause', async (line, reason, value) => {
  expect(await readContacts(`Name;Phone;Email\nEce;05551112233;\n\n${line}`)).toMatchObject({
    contacts: [{ name: 'Ece' }],
    refusedRows: [{ rowNumber: 4, refusal: { reason, value } }],
  });
});

test('phones in one cell and in several columns are combined', async () => {
  const { contacts } = await readContacts('Name,Mobile,Phone 2\nEce,05551112233; 05551112234,05551112235');

  expect(contacts[0].phones).toEqual(['+905551112233', '+905551112234', '+905551112235']);
});

test.each([
  [['0151 23456789', 'Germany'], { contact: { phones: ['+4915123456789'] } }],
  [['15123456789', 'Germany'], { contact: { phones: ['+4915123456789'] } }],
  [['4915123456789', 'Germany'], { contact: { phones: ['+4915123456789'] } }],
  [['49 30 1234567', 'Germany'], { contact: { phones: ['+49301234567'] } }],
  [['905551112233', 'Germany'], { refusal: { reason: 'invalid-phone' } }],
  [['41791234567', 'Germany'], { refusal: { reason: 'invalid-phone' } }],
  [['55991234567', 'Brazil'], { contact: { phones: ['+5555991234567'] } }],
  [['0555 111 22 33', ''], { contact: { phones: ['+905551112233'] } }],
  [['0555 111 22 33', 'Atlantis'], { refusal: { reason: 'unknown-country', value: 'Atlantis' } }],
])('the country column decides how %j is read', (cells, expectedResult) => {
  const options = {
    columnFields: ['phones', 'country'],
    defaultCountry: 'TR',
    findCountry: (name) => ({ Brazil: 'BR', Germany: 'DE' })[name],
  };

  expect(convertContactRow(cells, options)).toMatchObject(expectedResult);
});

test('columns that only resemble a field are not guessed', () => {
  expect(guessColumnFields(['ID', 'Phone 1 - Label', 'Email opt-in'])).toEqual([null, null, null]);
});

test('choosing another name column releases the previous one', () => {
  expect(assignColumnField(['name', null], 1, 'name')).toEqual([null, 'name']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])('the exported name %j is not a formula', (name) => {
  const text = formatContactsCsv([{ id: 'one', name, phones: [], emails: [], companyName: '', tags: [] }]);

  expect(text).toContain(`\r\n"'${name}",`);
});

test('a failed batch is sent again', async () => {
  const sendContacts = jest.fn(acceptContacts).mockRejectedValueOnce(new Error('offline'));
  const contactImport = createCsvImport('Name,Phone\nEce,05551112233', sendContacts);
  await expect(contactImport.importNextBatch()).rejects.toThrow('offline');

  await contactImport.importNextBatch();

  expect(contactImport.getProgress()).toMatchObject({ processedCount: 1, outcomeCounts: { created: 1, refused: 0 } });
});
