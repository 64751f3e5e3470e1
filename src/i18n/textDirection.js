const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER_PATTERN = /\p{L}/u;

/** Returns the direction of the first letter. Text without letters, such as a phone number, is left to right. */
export function getTextDirection(text) {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  return firstLetter && RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}
