import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@dostika/domain/administrationSchemas';

const SAME_AS_ENGLISH = { de: ['Name (optional)'], fr: ['Messages'] };

const textFilePaths = readdirSync('functions/src', { recursive: true }).filter(
  (filePath) => path.basename(filePath) === 'texts.js',
);

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

describe.each(textFilePaths)('%s', (filePath) => {
  const [textsByLanguage] = Object.values(jest.requireActual(`./${filePath}`));

  test('has every language', () => {
    expect(new Set(Object.keys(textsByLanguage))).toEqual(new Set(LANGUAGES));
  });

  test('has the English keys and placeholders in each language', () => {
    const expectedPlaceholders = getPlaceholdersByKey(textsByLanguage.en);

    const placeholders = Object.entries(textsByLanguage).map(([language, texts]) => [
      language,
      getPlaceholdersByKey(texts),
    ]);

    expect(placeholders).toEqual(Object.keys(textsByLanguage).map((language) => [language, expectedPlaceholders]));
  });

  test('leaves no text in English', () => {
    const { en: englishTexts, ...translations } = textsByLanguage;

    const untranslatedKeys = Object.entries(translations).flatMap(([language, texts]) =>
      Object.keys(texts)
        .filter((key) => texts[key] === englishTexts[key] && !SAME_AS_ENGLISH[language]?.includes(texts[key]))
        .map((key) => `${language}.${key}`),
    );

    expect(untranslatedKeys).toEqual([]);
  });
});
