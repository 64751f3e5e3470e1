import { truncateText } from './truncateText.js';

export const MAX_QUERY_LENGTH = 200;

const MAX_TERM_COUNT = 10;
const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 12;
const MAX_TOKEN_COUNT = 2000;
const MAX_MEMOIZED_SEGMENT_COUNT = 10000;

/** A word, with its inner apostrophes. */
export const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+(?:['’‘`´][\p{L}\p{N}\p{M}]+)*/gu;
/** Digits in several groups, as in a phone number. */
export const GROUPED_DIGITS_PATTERN = /\b\d+(?:[\s().-]{1,3}\d+)+\b/g;

const NORMALIZED_WORD_PATTERN = /^[a-z\d]*$/;
const APOSTROPHE_PATTERN = /['’‘`´ʻʼ]/g;
// Latin and Cyrillic diacritics, Arabic vowel signs and the tatweel.
const IGNORED_MARK_PATTERN = /[\u0300-\u036F\u064B-\u065F\u0670]|\u0640/g;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
// A French elision (l’hôtel) or the Arabic article.
const ARTICLE_PATTERN = /^(?:[dl]['’]|ال)(?=..)/;
const UMLAUT_DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue' };

// Letters that Unicode does not decompose.
const BASE_LETTERS = new Map([
  ['ı', 'i'],
  ['ß', 'ss'],
  ['œ', 'oe'],
  ['æ', 'ae'],
  ['қ', 'к'],
  ['ғ', 'г'],
  ['ҳ', 'х'],
  ['ة', 'ه'],
  ['ى', 'ي'],
  ['ٱ', 'ا'],
]);
const VARIANT_LETTER_PATTERN = new RegExp(`[${[...BASE_LETTERS.keys()].join('')}]`, 'g');

const formsBySegment = new Map();

// Both Arabic digit blocks start at a multiple of 16.
function convertDigits(text) {
  return text.replace(ARABIC_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16);
}

function joinDigitGroups(groupedDigits) {
  return groupedDigits.replace(/\D/g, '');
}

/** Removes case, diacritics, apostrophes and letter variants, so that "isik" equals "Işık". */
export function normalizeSearchText(text) {
  // Most words need no change, and the first search normalizes every cached word.
  if (NORMALIZED_WORD_PATTERN.test(text)) {
    return text;
  }
  return convertDigits(text)
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .replace(IGNORED_MARK_PATTERN, '')
    .toLowerCase()
    .replace(VARIANT_LETTER_PATTERN, (letter) => BASE_LETTERS.get(letter))
    .trim();
}

/** Returns the normalized spellings that find `word`: "Müller" gives "muller" and "mueller". */
export function listWordForms(word) {
  const lowerCaseWord = word.toLowerCase();
  const spellings = new Set([
    lowerCaseWord,
    lowerCaseWord.replace(/[äöü]/g, (umlaut) => UMLAUT_DIGRAPHS[umlaut]),
    lowerCaseWord.replace(/([aou])e/g, '$1'),
    lowerCaseWord.replace(ARTICLE_PATTERN, ''),
  ]);
  return [...spellings].map(normalizeSearchText);
}

// A segment is the text between two spaces. Most recur, and Unicode patterns are slow on a phone.
function listSegmentForms(segment) {
  if (!formsBySegment.has(segment)) {
    if (formsBySegment.size === MAX_MEMOIZED_SEGMENT_COUNT) {
      formsBySegment.clear();
    }
    formsBySegment.set(segment, [...new Set((segment.match(WORD_PATTERN) ?? []).flatMap(listWordForms))]);
  }
  return formsBySegment.get(segment);
}

/** Returns the distinct normalized words that find `text`, in the order of their first occurrence. */
export function listSearchWords(text) {
  const wordForms = text.split(' ').flatMap(listSegmentForms);
  const numbers = (convertDigits(text).match(GROUPED_DIGITS_PATTERN) ?? []).map(joinDigitGroups);
  return [...new Set([...wordForms, ...numbers])];
}

/** Returns the terms of a query. Each must start a word of a match. A phone number in any notation is one term. */
export function parseSearchQuery(query) {
  const text = normalizeSearchText(query).replace('(0)', '').replace(GROUPED_DIGITS_PATTERN, joinDigitGroups);
  return [...new Set(text.match(WORD_PATTERN))].slice(0, MAX_TERM_COUNT);
}

/** Returns the index tokens that find the words starting with `terms`. A term of one character has none. */
export function listPrefixTokens(terms) {
  return terms
    .filter((term) => [...term].length >= MIN_PREFIX_LENGTH)
    .map((term) => truncateText(term, MAX_PREFIX_LENGTH));
}

/** Returns the index tokens that find `terms` as whole words. */
export function listWholeWordTokens(terms) {
  return listPrefixTokens(terms).map((token) => `${token}_`);
}

/** Returns the tokens under which the server index stores `words`. Words beyond the token limit are omitted. */
export function listIndexTokens(words) {
  const tokens = listPrefixTokens(words).flatMap((word) => [
    ...Array.from({ length: word.length - MIN_PREFIX_LENGTH + 1 }, (_, index) =>
      truncateText(word, MIN_PREFIX_LENGTH + index),
    ),
    ...listWholeWordTokens([word]),
  ]);
  return [...new Set(tokens)].slice(0, MAX_TOKEN_COUNT);
}
