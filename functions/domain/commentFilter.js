const WORD_CHARACTER = '[\\p{L}\\p{N}\\p{M}]';
const WORD_CHARACTER_PATTERN = new RegExp(WORD_CHARACTER, 'u');

// "I" is the capital of "ı" in Turkish and of "i" elsewhere, while "ı" and "i" are different letters.
const PATTERNS_BY_CHARACTER = new Map([
  ['i', '[iI]'],
  ['ı', '[ıI]'],
  ['I', '[iıI]'],
]);

// Keeps diacritics, and the ambiguous capital "I".
function foldCase(text) {
  return text
    .normalize('NFKC')
    .replaceAll('İ', 'i')
    .replace(/[^I]+/g, (part) => part.toLowerCase())
    .replaceAll('ß', 'ss')
    .replace(/[’‘`ʻʼ]/g, "'")
    .replace(/\u0640|\u200B|\uFE0F/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function containsKeyword(foldedText, keyword) {
  const characters = [...foldCase(keyword)];
  if (characters.length === 0) {
    return false;
  }
  const pattern = characters
    .map((character) => PATTERNS_BY_CHARACTER.get(character) ?? character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'))
    .join('');
  const start = WORD_CHARACTER_PATTERN.test(characters[0]) ? `(?<!${WORD_CHARACTER})` : '';
  const end = WORD_CHARACTER_PATTERN.test(characters.at(-1)) ? `(?!${WORD_CHARACTER})` : '';
  return new RegExp(`${start}${pattern}${end}`, 'u').test(foldedText);
}

/** Returns the first of `keywords` that `text` contains as a whole word or phrase, or null. */
export function findMatchingKeyword(text, keywords) {
  const foldedText = foldCase(text);
  return keywords.find((keyword) => containsKeyword(foldedText, keyword)) ?? null;
}
