import { normalizeSearchText } from './searchText.js';

// A mention is "@" and a member's full name, in plain text.

export const MAX_MENTION_COUNT = 50;

const UNFINISHED_MENTION_PATTERN = /(^|\s)@([^@\n]{0,40})$/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** Splits `text` into `{ text, name? }` parts, where a part with `name` mentions that one of `names`. */
export function splitMentions(text, names) {
  const longestFirst = [...names].sort((first, second) => second.length - first.length);
  const isBoundary = (index) => !WORD_CHARACTER_PATTERN.test(text.charAt(index));
  const parts = [];
  let offset = 0;
  for (const { index } of text.matchAll(/@/g)) {
    const name = longestFirst.find(
      (candidate) => text.startsWith(candidate, index + 1) && isBoundary(index + 1 + candidate.length),
    );
    if (name && index >= offset && isBoundary(index - 1)) {
      parts.push({ text: text.slice(offset, index) }, { text: `@${name}`, name });
      offset = index + 1 + name.length;
    }
  }
  return [...parts, { text: text.slice(offset) }].filter((part) => part.text !== '');
}

/** Returns `{ userId, name }` for each of `users` whom `text` mentions. */
export function findMentions(text, users) {
  const parts = splitMentions(
    text,
    users.map(({ name }) => name),
  );
  return users
    .filter((user) => parts.some(({ name }) => name === user.name))
    .slice(0, MAX_MENTION_COUNT)
    .map(({ id, name }) => ({ userId: id, name }));
}

/** Returns the users who match the mention that is being typed at the end of `text`. */
export function listMentionCandidates(text, users) {
  const typedName = UNFINISHED_MENTION_PATTERN.exec(text)?.[2];
  if (typedName === undefined || typedName.startsWith(' ')) {
    return [];
  }
  const wordPrefix = ` ${normalizeSearchText(typedName)}`;
  return users.filter(({ name }) => typedName !== `${name} ` && ` ${normalizeSearchText(name)}`.includes(wordPrefix));
}

export function completeMention(text, name) {
  return text.replace(UNFINISHED_MENTION_PATTERN, (match, prefix) => `${prefix}@${name} `);
}
