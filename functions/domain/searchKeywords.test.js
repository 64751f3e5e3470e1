import { listKeywords } from './searchKeywords.js';

test.each([
  ['Hello, when will my order be delivered?', ['order', 'deliv']],
  ['Merhaba, siparişim nerede?', ['sipar']],
  ['متى الشحن', ['الشحن', 'شحن']],
  ['ok 58214 👍', []],
])('the keywords of %j are %j', (text, expected) => {
  expect(listKeywords(text)).toEqual(expected);
});
