import { rankMatches } from './searchRanking.js';
import { listIndexTokens, parseSearchQuery } from './searchText.js';

function createContact(fields) {
  return { name: '', companyName: '', phones: [], emails: [], tags: [], updatedAt: 0, ...fields };
}

function isFound(fields, query) {
  return rankMatches('contacts', [createContact(fields)], parseSearchQuery(query)).length === 1;
}

test.each([
  ['ipek', 'İpek Işık'],
  ['isik', 'İpek Işık'],
  ['IŞIK', 'İpek Işık'],
  ['is ip', 'İpek Işık'],
  ['strauss', 'Greta Strauß'],
  ['STRAUẞ', 'Greta Strauss'],
  ['mueller', 'Jörg Müller'],
  ['muller', 'Jörg Müller'],
  ['müller', 'Joerg Mueller'],
  ['coeur', 'Anne Cœur'],
  ['hotel', 'L’Hôtel Bleu'],
  ['munoz', 'Sofía Muñoz'],
  ['петр', 'Пётр Волков'],
  ["o'ktam", 'Oʻktam Yusupov'],
  ['oktam', 'O‘ktam Yusupov'],
  ['уктам', 'Ўктам Юсупов'],
  ['احمد', 'أَحْمَد'],
  ['فاطمه', 'فاطمة'],
  ['ليلي', 'ليلى'],
  ['خطيب', 'عمر الخطيب'],
])('%s finds %s', (query, name) => {
  expect(isFound({ name }, query)).toBe(true);
});

test.each([
  ['0555 111 22 33', '+905551112233'],
  ['(0555) 111-22', '+905551112233'],
  ['555 111', '+905551112233'],
  ['+90 555 111 22 33', '+905551112233'],
  ['0090 555', '+905551112233'],
  ['111 22 33', '+905551112233'],
  ['2233', '+905551112233'],
  ['٢٢٣٣', '+905551112233'],
  ['8 916 123-45-67', '+79161234567'],
  ['+49 (0)151 2345', '+4915123456789'],
])('%s finds the phone %s', (query, phone) => {
  expect(isFound({ phones: [phone] }, query)).toBe(true);
});

test.each(['elif.sahin@marmara.example', 'ELIF.SA', 'marmara'])('%s finds an email', (query) => {
  expect(isFound({ emails: ['elif.sahin@marmara.example'] }, query)).toBe(true);
});

test.each(['lif', 'elif kaya'])('%s does not find Elif Şahin', (query) => {
  expect(isFound({ name: 'Elif Şahin' }, query)).toBe(false);
});

test('ranks a whole word of the name, then a prefix of it, then a detail', () => {
  const contacts = [{ name: 'Can', tags: ['ali'] }, { name: 'Alice' }, { name: 'Ali' }].map(createContact);

  expect(rankMatches('contacts', contacts, ['ali']).map(({ name }) => name)).toEqual(['Ali', 'Alice', 'Can']);
});

test('an entry has at most 2,000 tokens', () => {
  const searchWords = Array.from({ length: 5000 }, (_, index) => `word${index}`);

  expect(listIndexTokens(searchWords)).toHaveLength(2000);
});
