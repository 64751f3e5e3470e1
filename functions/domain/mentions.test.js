import { completeMention, findMentions, listMentionCandidates } from './mentions.js';

const USERS = [
  { id: 'ali', name: 'Ali' },
  { id: 'aliCan', name: 'Ali Can' },
  { id: 'ipek', name: 'İpek Işık' },
];

test.each([
  ['@Ali Can, please look', ['aliCan']],
  ['@Ali and @İpek Işık', ['ali', 'ipek']],
  ['@Alice', []],
  ['mail@Ali', []],
])('%j mentions %j', (text, expected) => {
  expect(findMentions(text, USERS).map(({ userId }) => userId)).toEqual(expected);
});

test.each([
  ['Ask @isi', ['ipek']],
  ['@', ['ali', 'aliCan', 'ipek']],
  ['@İpek Işık ', []],
  ['mail@a', []],
])('%j suggests %j', (text, expected) => {
  expect(listMentionCandidates(text, USERS).map(({ id }) => id)).toEqual(expected);
});

test('completing a mention replaces the typed part', () => {
  expect(completeMention('Ask @isi', 'İpek Işık')).toBe('Ask @İpek Işık ');
});
