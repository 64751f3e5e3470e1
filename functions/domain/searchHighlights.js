import { GROUPED_DIGITS_PATTERN, listWordForms, normalizeSearchText, WORD_PATTERN } from './searchText.js';
import { truncateText } from './truncateText.js';

const EXCERPT_LEAD_LENGTH = 16;
const EXCERPT_LENGTH = 140;

function getMatchLength(word, term) {
  if (!normalizeSearchText(word).startsWith(term)) {
    return listWordForms(word).some((form) => form.startsWith(term)) ? word.length : 0;
  }
  // Normalization changes lengths: "ß" counts as two letters and an apostrophe as none.
  let length = 1;
  while (normalizeSearchText(word.slice(0, length)).length < term.length) {
    length += 1;
  }
  return length;
}

// A national number starts with a trunk prefix that the displayed international number lacks.
function isPartOfNumber(groupedDigits, term) {
  return /^\d{4,}$/.test(term) && groupedDigits.replace(/\D/g, '').includes(term.replace(/^[08]/, ''));
}

function findMatchRanges(text, terms) {
  const numberRanges = [...text.matchAll(GROUPED_DIGITS_PATTERN)]
    .filter(([groupedDigits]) => terms.some((term) => isPartOfNumber(groupedDigits, term)))
    .map((match) => ({ start: match.index, end: match.index + match[0].length }));
  const wordRanges = [...text.matchAll(WORD_PATTERN)].map((match) => ({
    start: match.index,
    end: match.index + Math.max(0, ...terms.map((term) => getMatchLength(match[0], term))),
  }));
  return [...numberRanges, ...wordRanges]
    .filter(({ start, end }) => end > start)
    .sort((first, second) => first.start - second.start || second.end - first.end);
}

export function hasMatch(text, terms) {
  return findMatchRanges(text, terms).length > 0;
}

/** Splits `text` into consecutive `{ text, isMatch }` segments. */
export function splitByMatches(text, terms) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, terms)) {
    if (start >= offset) {
      segments.push(
        { text: text.slice(offset, start), isMatch: false },
        { text: text.slice(start, end), isMatch: true },
      );
      offset = end;
    }
  }
  return [...segments, { text: text.slice(offset), isMatch: false }].filter((segment) => segment.text !== '');
}

/** Returns one line of `text` that begins shortly before its first match. */
export function createExcerpt(text, terms) {
  const line = text.replace(/\s+/g, ' ').trim();
  const matchStart = findMatchRanges(line, terms)[0]?.start ?? 0;
  const wordStart = line.indexOf(' ', matchStart - EXCERPT_LEAD_LENGTH) + 1;
  const start = wordStart > 0 && wordStart <= matchStart ? wordStart : matchStart;
  const excerpt = matchStart > EXCERPT_LEAD_LENGTH ? `…${line.slice(start)}` : line;
  return truncateText(excerpt, EXCERPT_LENGTH);
}
