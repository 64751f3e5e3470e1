const RTL_LETTER_PATTERN = /[\u200F\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const MARKS_BY_DIRECTION = { ltr: '\u200E', rtl: '\u200F' };
// A direction mark counts as a letter.
const LETTER_PATTERN = /[\p{L}\u200E\u200F]/u;
const PHONE_NUMBER_PATTERN = /\+\d[\d ]*\d/g;

/** Returns the direction of the first letter. Text without letters, such as a phone number, is left to right. */
export function getTextDirection(text) {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  return firstLetter && RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Keeps `text` in its own direction within other text. */
export function isolateText(text) {
  return `\u2068${text}\u2069`;
}

/** Within a right-to-left sentence, the digit groups of a phone number would otherwise appear in reverse order. */
export function isolatePhoneNumbers(text) {
  return text.replace(PHONE_NUMBER_PATTERN, isolateText);
}

/** Gives `line` the direction of its `mainText`, so that truncating the line keeps the start of that text. */
export function matchTextDirection(line, mainText) {
  const direction = getTextDirection(mainText);
  return direction === getTextDirection(line) ? line : MARKS_BY_DIRECTION[direction] + line;
}
