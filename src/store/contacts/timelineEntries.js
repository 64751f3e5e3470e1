import {
  compareTimelineEntries,
  createTimelineEntry,
  TIMELINE_KINDS,
  TIMELINE_PAGE_SIZE,
  TIMELINE_SOURCES,
} from '@dostika/domain/timeline';
import { createSelector } from '@reduxjs/toolkit';

import { selectCollection } from '../documents/documentSelectors';

export function createTimelineQuery(kind, contactId) {
  const { collectionName, timeField, statuses } = TIMELINE_SOURCES[kind];
  return {
    collectionPath: collectionName,
    filters: [['contactId', '==', contactId], ...(statuses ? [['status', 'in', statuses]] : [])],
    orderBy: [[timeField, 'desc']],
    limit: TIMELINE_PAGE_SIZE,
  };
}

/** Returns a selector of the timeline entries of `{ contactId }` or `{ companyId }` that are on the phone. */
export function createCachedEntriesSelector({ contactId, companyId }) {
  const collectionPaths = ['contacts', ...TIMELINE_KINDS.map((kind) => TIMELINE_SOURCES[kind].collectionName)];

  return createSelector(
    collectionPaths.map((path) => (state) => selectCollection(state, path)),
    (contactsById, ...collections) => {
      const isInTimeline = (record) =>
        companyId ? contactsById[record.contactId]?.companyId === companyId : record.contactId === contactId;
      return TIMELINE_KINDS.flatMap((kind, index) =>
        Object.values(collections[index])
          .filter(isInTimeline)
          .filter(({ status }) => TIMELINE_SOURCES[kind].statuses?.includes(status) ?? true)
          .map((record) => createTimelineEntry(kind, record)),
      ).filter(({ at }) => at !== null);
    },
  );
}

export function getEntryKey({ kind, id }) {
  return `${kind}/${id}`;
}

/** Sorts `entries` and keeps the latest version of each; of equal versions, the last. */
export function mergeTimelineEntries(entries) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const isOutdated = entry.record.updatedAt < entriesByKey.get(getEntryKey(entry))?.record.updatedAt;
    if (!isOutdated) {
      entriesByKey.set(getEntryKey(entry), entry);
    }
  }
  return [...entriesByKey.values()].sort(compareTimelineEntries);
}
