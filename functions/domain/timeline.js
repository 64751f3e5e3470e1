import { FINISHED_CALL_STATUSES } from './calls.js';

export const TIMELINE_PAGE_SIZE = 20;

/**
 * The kinds of record in a contact's timeline, in the order of their filters. Each collection has `contactId`, and
 * needs an index on it with `timeField` descending. With `statuses`, only those records appear.
 */
export const TIMELINE_SOURCES = {
  conversation: { collectionName: 'conversations', timeField: 'lastMessageAt' },
  call: { collectionName: 'calls', timeField: 'startedAt', statuses: FINISHED_CALL_STATUSES },
  ticket: { collectionName: 'tickets', timeField: 'createdAt' },
  note: { collectionName: 'contactNotes', timeField: 'createdAt' },
};

export const TIMELINE_KINDS = Object.keys(TIMELINE_SOURCES);

export function createTimelineEntry(kind, record) {
  return { kind, id: record.id, at: record[TIMELINE_SOURCES[kind].timeField], record };
}

/** Newest first, and ties by descending id, as Firestore orders each source. */
export function compareTimelineEntries(first, second) {
  return second.at - first.at || (second.id > first.id ? 1 : -1);
}
