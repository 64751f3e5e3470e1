import { convertMarkdownToEditorHtml, convertMarkdownToHtml } from './markdownHtml.js';

test.each([
  ['# Title', '<h2>Title</h2>'],
  ['**a** *b* `c`', '<p><strong>a</strong> <em>b</em> <code>c</code></p>'],
  ['3. a', '<ol start="3"><li><p>a</p></li></ol>'],
  ['[a](https://shop.example/?b=1&c=2)', '<p><a href="https://shop.example/?b=1&amp;c=2">a</a></p>'],
  ['| a |\n| - |\n| b |', '<table><tr><th>a</th></tr><tr><td>b</td></tr></table>'],
  ['![Towel](https://shop.example/a.png)', '<img src="https://shop.example/a.png" alt="Towel">'],
  [
    'Step 1:\n![Towel](https://shop.example/a.png)\nDone',
    '<p>Step 1:</p><img src="https://shop.example/a.png" alt="Towel"><p>Done</p>',
  ],
])('renders %j', (markdown, expected) => {
  expect(convertMarkdownToHtml(markdown)).toBe(expected);
});

test.each([
  ['<script>alert(1)</script>', '<p>&lt;script&gt;alert(1)&lt;/script&gt;</p>'],
  ['a <img src=x onerror=b>', '<p>a &lt;img src=x onerror=b&gt;</p>'],
  ['[a](javascript:alert(1))', '<p>a</p>'],
  ['![a](data:text/html,b)', '<p>a</p>'],
  ['[a](https://shop.example/"onclick="b)', '<p><a href="https://shop.example/&quot;onclick=&quot;b">a</a></p>'],
  ['```\n</pre><b>\n```', '<pre dir="ltr">&lt;/pre&gt;&lt;b&gt;</pre>'],
])('keeps %j inert', (markdown, expected) => {
  expect(convertMarkdownToHtml(markdown)).toBe(expected);
});

test('renders the text within 19,000 nested quotes', () => {
  expect(convertMarkdownToHtml(`${'>'.repeat(19000)} inner`)).toContain('inner');
});

test('the email editor gets headings and tables as paragraphs', () => {
  expect(convertMarkdownToEditorHtml('## Costs\n\n| a | b |\n| - | - |\n| 1 | 2 |\n\n- <c>')).toBe(
    '<p><strong>Costs</strong></p><p>a · b<br>1 · 2</p><ul><li>&lt;c&gt;</li></ul>',
  );
});
