import { findMatchingKeyword } from './commentFilter.js';

test.each([
  ['Büyük İNDİRİM!', 'indirim'],
  ['INDIRIM', 'indirim'],
  ['indirim', 'İNDİRİM'],
  ['IŞIK', 'ışık'],
  ['STRASSE', 'straße'],
  ['C’est l’ARNAQUE', 'arnaque'],
  ['СКИДКА', 'скидка'],
  ['AN\u0303O', 'año'],
  ['هذا احتيال', 'احتيال'],
  ["YOLG'ON", 'yolgʻon'],
  ['free\n  Followers', 'free followers'],
  ['only 5$ (today)', '(today)'],
  ['bad🤮', '🤮'],
])('%j matches the keyword %j', (text, keyword) => {
  expect(findMatchingKeyword(text, ['unrelated', keyword])).toBe(keyword);
});

test.each([
  ['feliz año', 'ano'],
  ['çok sık', 'sik'],
  ['classic', 'ass'],
  ['скидками', 'скидка'],
  ['indirimli', 'indirim'],
  ['axb', 'a.b'],
  ['free new followers', 'free followers'],
])('%j does not match the keyword %j', (text, keyword) => {
  expect(findMatchingKeyword(text, [keyword])).toBeNull();
});
