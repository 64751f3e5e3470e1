import { completeShortcutInHtml, convertEditorHtmlToText, convertTextToHtml } from './emailHtml.js';

test.each([
  ['<div>One</div><div>Two</div>', 'One\nTwo'],
  ['<div>One</div><div><br></div><div>Two</div>', 'One\n\nTwo'],
  ['It ships <b>today </b>by <i>air</i>', 'It ships *today* by _air_'],
  ['<ul><li>Robe</li><li>Towel</li></ul>', '• Robe\n• Towel'],
  ['Steps<ol><li>Pack</li><li>Ship</li></ol>', 'Steps\n1. Pack\n2. Ship'],
  ['<a href="https://shop.example/?a=1&amp;b=2">Track</a>', 'Track (https://shop.example/?a=1&b=2)'],
  ['<a href="https://shop.example">https://shop.example</a>', 'https://shop.example'],
  ['1 &lt; 2 &amp;lt;', '1 < 2 &lt;'],
  ['<div><b><br></b></div>', ''],
])('the text alternative of %j is %j', (html, expectedText) => {
  expect(convertEditorHtmlToText(html)).toBe(expectedText);
});

test('text with markup stays text in HTML', () => {
  expect(convertTextToHtml('<b>"A" & B</b>\nC')).toBe('&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;<br>C');
});

test.each([
  ['/', 'Q&amp;A: $&amp;'],
  ['<div><b>Hello</b> /fa&nbsp;</div><div><br></div>', '<div><b>Hello</b> Q&amp;A: $&amp;</div><div><br></div>'],
  ['<a href="https://shop.example/fa">/fa</a> /fa', '<a href="https://shop.example/fa">/fa</a> Q&amp;A: $&amp;'],
])('completes the last shortcut of %s', (html, expectedHtml) => {
  expect(completeShortcutInHtml(html, 'Q&A: $&')).toBe(expectedHtml);
});
