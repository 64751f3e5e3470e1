import { createExcerpt, splitByMatches } from './searchHighlights.js';
import { parseSearchQuery } from './searchText.js';

test.each([
  ['Murat Şahinoğlu', 'sahin', 'Murat [Şahin]oğlu'],
  ['Greta Straußberg', 'strauss gr', '[Gr]eta [Strauß]berg'],
  ['Oʻktam', "o'kt", '[Oʻkt]am'],
  ['Jörg Müller', 'mueller', 'Jörg [Müller]'],
  ['+90 555 111 22 33', '0555 111', '+[90 555 111 22 33]'],
  ['#1042 Late delivery', '#1042', '#[1042] Late delivery'],
  ['a (b) c', '(.*', 'a (b) c'],
])('marks %s for the query %s as %s', (text, query, expected) => {
  const segments = splitByMatches(text, parseSearchQuery(query));

  expect(segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('')).toBe(expected);
});

test('an excerpt starts at a word shortly before the match', () => {
  const text = 'Good morning to all of you, my friend Ms Şahin recommended you';

  expect(createExcerpt(text, ['sahin'])).toBe('…my friend Ms Şahin recommended you');
});
