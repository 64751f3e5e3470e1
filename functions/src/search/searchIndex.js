import {
  filterMatches,
  listRecordWords,
  rankByRarity,
  rankMatches,
  rankRelatedRecords,
} from '@dostika/domain/searchRanking';
import { listIndexTokens, listPrefixTokens, listWholeWordTokens } from '@dostika/domain/searchText';
import { FieldPath } from 'firebase-admin/firestore';

import { decodeSnapshot } from '../database/documents.js';
import { createLookupId } from '../database/references.js';

const TIME_DIGIT_COUNT = 14;

// A query of equality filters returns documents in id order, so the id starts with the reversed creation time.
function getEntryRef(workspaceRef, recordRef, record) {
  const reversedTime = 10 ** TIME_DIGIT_COUNT - 1 - (record.createdAt ?? record.at ?? 0);
  const id = `${String(reversedTime).padStart(TIME_DIGIT_COUNT, '0')}_${createLookupId(recordRef.path)}`;
  return workspaceRef.collection('searchEntries').doc(id);
}

/** Adds one write to `writer`, a batch or transaction. `domain/searchRanking.js` must list the record's collection. */
export function setSearchEntry(writer, workspaceRef, recordRef, record) {
  const collectionName = recordRef.parent.id;
  const tokens = listIndexTokens(listRecordWords(collectionName, record));
  writer.set(getEntryRef(workspaceRef, recordRef, record), {
    collectionName,
    recordPath: recordRef.path,
    tokens: Object.fromEntries(tokens.map((token) => [token, true])),
  });
}

export function deleteSearchEntry(writer, workspaceRef, recordRef, record) {
  writer.delete(getEntryRef(workspaceRef, recordRef, record));
}

async function findRecordPaths(workspaceRef, { collectionName, limit }, tokens) {
  if (tokens.length === 0) {
    return [];
  }
  const query = tokens.reduce(
    (filteredQuery, token) => filteredQuery.where(new FieldPath('tokens', token), '==', true),
    workspaceRef.collection('searchEntries').where('collectionName', '==', collectionName),
  );
  const entries = await query.select('recordPath').limit(limit).get();
  return entries.docs.map((entry) => entry.get('recordPath'));
}

async function readRecords(firestore, recordPaths) {
  const recordRefs = recordPaths.map((path) => firestore.doc(path));
  const snapshots = recordRefs.length > 0 ? await firestore.getAll(...recordRefs) : [];
  return snapshots.map(decodeSnapshot).filter(Boolean);
}

// Both functions take `{ collectionName, terms, limit }` and return `{ records, hasMore }`. They match each record
// again, because the index holds neither single characters nor the end of a long word.

/** Returns the newest matches first, in at most 2 × `limit` reads. */
export async function findNewestRecords({ firestore, workspaceRef }, search) {
  const { collectionName, terms, limit } = search;
  const paths = await findRecordPaths(workspaceRef, search, listPrefixTokens(terms));
  const records = await readRecords(firestore, paths);
  return { records: filterMatches(collectionName, records, terms), hasMore: paths.length === limit };
}

/** Prefers whole words, so that newer records named "Alice" do not hide "Ali". Takes at most 3 × `limit` reads. */
export async function findBestRecords({ firestore, workspaceRef }, search) {
  const { collectionName, terms, limit } = search;
  const pathLists = await Promise.all(
    [listWholeWordTokens(terms), listPrefixTokens(terms)].map((tokens) =>
      findRecordPaths(workspaceRef, search, tokens),
    ),
  );
  const paths = [...new Set(pathLists.flat())].slice(0, limit);
  const records = await readRecords(firestore, paths);
  return { records: rankMatches(collectionName, records, terms), hasMore: paths.length === limit };
}

/** Returns the records that best match any of `terms`, in at most (`terms.length` + 1) × `limit` reads. */
export async function findRelatedRecords({ firestore, workspaceRef }, search) {
  const { collectionName, terms, limit } = search;
  const pathLists = await Promise.all(
    listPrefixTokens(terms).map((token) => findRecordPaths(workspaceRef, search, [token])),
  );
  const records = await readRecords(firestore, rankByRarity(pathLists).slice(0, limit));
  return rankRelatedRecords(collectionName, records, terms);
}
