import { listPhoneSearchForms } from './phoneNumbers.js';
import { listSearchWords } from './searchText.js';

// What finds a record, by the name of its collection. A match in `title` ranks above one in `details` or `phones`.
// `tokenizedText` holds words that are already normalized, separated by spaces.
const FIELD_GETTERS = {
  articles: ({ title, category, bodyWords }) => ({ title, details: [category], tokenizedText: bodyWords }),
  contacts: ({ name, companyName, emails, tags, phones }) => ({
    title: name,
    details: [companyName, ...emails, ...tags],
    phones,
  }),
  companies: ({ name, domain }) => ({ title: name, details: [domain] }),
  tickets: ({ number, subject, contactName, description }) => ({
    title: `#${number}: ${subject}`,
    details: [contactName, description],
  }),
  conversations: ({ contactName, lastMessage }) => ({ title: contactName, details: [lastMessage?.body] }),
  messages: (message) => ({ title: '', details: [message.senderName, getMessageSearchText(message)] }),
};

// Records are immutable, so each version is tokenized once.
const wordsByRecord = new WeakMap();
const phoneTextsByRecord = new WeakMap();

export function getMessageSearchText({ body, attachments = [], email }) {
  return [email?.subject, body, ...attachments.map(({ name }) => name)].filter(Boolean).join(' · ');
}

// With a space around each word, `includes` tests for a prefix or a whole word.
function getRecordWords(collectionName, record) {
  if (!wordsByRecord.has(record)) {
    const { title, details, tokenizedText = '' } = FIELD_GETTERS[collectionName](record);
    const titleWords = listSearchWords(title);
    const searchWords = [...titleWords, ...listSearchWords(details.join(' · ')), tokenizedText];
    wordsByRecord.set(record, {
      titleText: ` ${titleWords.join(' ')} `,
      fullText: ` ${searchWords.join(' ')} `,
    });
  }
  return wordsByRecord.get(record);
}

// Parsing a phone number takes longer than tokenizing the rest of its record, so it waits for a term of digits.
function getPhoneText(collectionName, record) {
  if (!phoneTextsByRecord.has(record)) {
    const { phones = [] } = FIELD_GETTERS[collectionName](record);
    phoneTextsByRecord.set(record, ` ${phones.flatMap(listPhoneSearchForms).join(' ')}`);
  }
  return phoneTextsByRecord.get(record);
}

export function listRecordWords(collectionName, record) {
  return (getPhoneText(collectionName, record) + getRecordWords(collectionName, record).fullText).trim().split(' ');
}

/** Returns the records in which each of `terms` starts a word. */
export function filterMatches(collectionName, records, terms) {
  const prefixes = terms.map((term) => ` ${term}`);
  const hasNumericTerm = terms.some((term) => /^\d+$/.test(term));
  return records.filter((record) => {
    const { fullText } = getRecordWords(collectionName, record);
    const phoneText = hasNumericTerm ? getPhoneText(collectionName, record) : '';
    return prefixes.every((prefix) => fullText.includes(prefix) || phoneText.includes(prefix));
  });
}

/** Returns the matching records: whole words of the title first, then its prefixes, then the latest change. */
export function rankMatches(collectionName, records, terms) {
  const patterns = terms.flatMap((term) => [` ${term}`, ` ${term} `]);
  return filterMatches(collectionName, records, terms)
    .map((record) => {
      const { titleText } = getRecordWords(collectionName, record);
      return { record, score: patterns.filter((pattern) => titleText.includes(pattern)).length };
    })
    .sort((first, second) => second.score - first.score || second.record.updatedAt - first.record.updatedAt)
    .map(({ record }) => record);
}

/** Merges the matches of several terms, best first. A term with fewer matches says more about each of them. */
export function rankByRarity(matchLists) {
  const scoresByMatch = new Map();
  for (const matches of matchLists) {
    matches.forEach((match) =>
      scoresByMatch.set(match, (scoresByMatch.get(match) ?? 0) + 1 / Math.sqrt(matches.length)),
    );
  }
  return [...scoresByMatch.keys()].sort((first, second) => scoresByMatch.get(second) - scoresByMatch.get(first));
}

/** Returns the records in which any of `terms` starts a word, best first. A match in the title counts again. */
export function rankRelatedRecords(collectionName, records, terms) {
  return rankByRarity(
    terms.flatMap((term) => {
      const matches = filterMatches(collectionName, records, [term]);
      return [
        matches,
        matches.filter((record) => getRecordWords(collectionName, record).titleText.includes(` ${term}`)),
      ];
    }),
  );
}
