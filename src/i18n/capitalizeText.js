/** For a month, weekday or other name that a language writes in lower case, when it starts a label. */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
