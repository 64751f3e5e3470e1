import { listPhoneSearchForms } from './phoneNumbers.js';
import { listSearchWords } from './searchText.js';

// What finds a record, by the name of its collection. A match in `title` ranks above one in `details` or `phones`.
const FIELD_GETTERS = {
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

export function getMessageSearchText({ body, attachments = [], email }) {
  return [email?.subject, body, ...attachments.map(({ name }) => name)].filter(Boolean).join(' · ');
}

// With a space around each word, `includes` tests for a prefix or a whole word.
function getRecordWords(collectionName, record) {
  if (!wordsByRecord.has(record)) {
    const { title, details, phones = [] } = FIELD_GETTERS[collectionName](record);
    const titleWords = listSearchWords(title);
    const searchWords = [
      ...titleWords,
      ...phones.flatMap(listPhoneSearchForms),
      ...listSearchWords(details.join(' · ')),
    ];
    wordsByRecord.set(record, {
      searchWords,
      titleText: ` ${titleWords.join(' ')} `,
      fullText: ` ${searchWords.join(' ')} `,
    });
  }
  return wordsByRecord.get(record);
}

export function listRecordWords(collectionName, record) {
  return getRecordWords(collectionName, record).searchWords;
}

/** Returns the records in which each of `terms` starts a word. */
export function filterMatches(collectionName, records, terms) {
  const prefixes = terms.map((term) => ` ${term}`);
  return records.filter((record) => {
    const { fullText } = getRecordWords(collectionName, record);
    return prefixes.every((prefix) => fullText.includes(prefix));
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
