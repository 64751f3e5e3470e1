import { createTemplateLanguage, listSendableLanguages } from './templates.js';
import { findTemplateValueViolation, listTemplateFields, renderTemplate } from './templateValues.js';

const LANGUAGE = createTemplateLanguage({
  code: 'en',
  status: 'approved',
  header: { type: 'text', text: 'Order {{1}}' },
  body: 'Hi {{name}}. Goodbye, {{name}}.',
  buttons: [{ type: 'url', text: 'Track', url: 'https://shop.example/{{1}}' }],
});

test('a repeated variable has one field', () => {
  expect(listTemplateFields(LANGUAGE).map(({ key }) => key)).toEqual(['header_1', 'body_name', 'button0_1']);
});

test('a value is inserted literally', () => {
  expect(renderTemplate(LANGUAGE, { header_1: '$& {{1}}' }).header.text).toBe('Order $& {{1}}');
});

test("a URL's value is percent-encoded", () => {
  expect(renderTemplate(LANGUAGE, { button0_1: 'ş 1' }).buttons[0].url).toBe('https://shop.example/%C5%9F%201');
});

test('a value that makes the header exceed 60 characters is refused', () => {
  const violation = findTemplateValueViolation(LANGUAGE, { header_1: 'x'.repeat(55) }, listTemplateFields(LANGUAGE)[0]);

  expect(violation).toEqual({ reason: 'template-text-too-long', details: { limit: 60 } });
});

test('a language with an unknown button type is not sendable', () => {
  expect(listSendableLanguages({ languages: [{ ...LANGUAGE, buttons: [{ type: 'catalog' }] }] })).toEqual([]);
});
