import { convertMarkdownToMessage, convertMarkdownToPlainText } from './markdownText.js';

const MARKDOWN =
  '## Returns\n\nWithin **30 days**, see [the form](https://shop.example/form).\n\n1. Pack\n2. Ship\n   - *Free*';

test('WhatsApp gets its own emphasis markers', () => {
  expect(convertMarkdownToMessage(MARKDOWN, 'whatsapp')).toBe(
    '*Returns*\n\nWithin *30 days*, see the form (https://shop.example/form).\n\n1. Pack\n2. Ship\n   • _Free_',
  );
});

test('another channel gets no markers', () => {
  expect(convertMarkdownToMessage(MARKDOWN, 'instagram')).toBe(
    'Returns\n\nWithin 30 days, see the form (https://shop.example/form).\n\n1. Pack\n2. Ship\n   • Free',
  );
});

test('a bare address appears once', () => {
  expect(convertMarkdownToMessage('See www.shop.example', 'livechat')).toBe('See www.shop.example');
});

test('a link keeps an address that ends with its label', () => {
  expect(convertMarkdownToMessage('[returns](https://shop.example/returns)', 'livechat')).toBe(
    'returns (https://shop.example/returns)',
  );
});

test('plain text omits link addresses', () => {
  expect(convertMarkdownToPlainText('See [the **form**](https://shop.example)')).toBe('See the form');
});
