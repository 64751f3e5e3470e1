import { parseFormattedText } from './parseFormattedText';

test.each([
  ['*bold*', 'bold', ['bold']],
  ['_çok güzel_', 'çok güzel', ['italic']],
  ['~old~', 'old', ['strikethrough']],
  ['*_both_*', 'both', ['bold', 'italic']],
  ['`a *b*`', 'a *b*', ['monospace']],
  ['```two\nlines```', 'two\nlines', ['monospace']],
  ['*مرحبا*', 'مرحبا', ['bold']],
])('formats %j', (input, text, styles) => {
  expect(parseFormattedText(input)).toEqual([{ text, styles }]);
});

test.each([
  '2*3*4',
  'snake_case_name',
  '* item *',
  '*unclosed',
  '*two\nlines*',
  '**',
  'javascript:alert(1)',
  'file:///etc/hosts',
])('leaves %j as plain text', (text) => {
  expect(parseFormattedText(text)).toEqual([{ text, styles: [] }]);
});

test('a link keeps its underscores and excludes the full stop after it', () => {
  expect(parseFormattedText('https://shop.example/_a_/b.')).toEqual([
    { text: 'https://shop.example/_a_/b', styles: [], url: 'https://shop.example/_a_/b' },
    { text: '.', styles: [] },
  ]);
});
