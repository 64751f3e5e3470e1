import { createI18n } from './createI18n';

test.each([
  ['ar', 'إرسال إلى \u2068+90 555 111 22 44\u2069'],
  ['en', 'Send to +90 555 111 22 44'],
])('a phone number within a sentence in %s keeps its order', (language, expectedText) => {
  expect(createI18n(language).t('templatePicker.sendTo', { name: '+90 555 111 22 44' })).toBe(expectedText);
});

test.each(['ar', 'en'])('a name within a sentence in %s is neither escaped nor interpolated', (language) => {
  const name = '<b>Eve</b> $& $t(common.save) {{name}}';

  expect(createI18n(language).t('templatePicker.sendTo', { name })).toContain(name);
});
