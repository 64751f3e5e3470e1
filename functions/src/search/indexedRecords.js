import { deleteIfUnchanged, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { deleteSearchEntry, setSearchEntry } from './searchIndex.js';

// Each function adds a record's write and its search entry to one `commitWithRetry` batch, so the two always agree.

export function createIndexedRecord({ workspaceRef, getNow }, batch, recordRef, fields) {
  const record = { ...fields, createdAt: getNow() };
  batch.create(recordRef, encodeWithUpdatedAt(record));
  setSearchEntry(batch, workspaceRef, recordRef, record);
}

export function updateIndexedRecord({ workspaceRef }, batch, snapshot, changes) {
  updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt(changes));
  setSearchEntry(batch, workspaceRef, snapshot.ref, { ...decodeSnapshot(snapshot), ...changes });
}

export function deleteIndexedRecord({ workspaceRef }, batch, snapshot) {
  deleteIfUnchanged(batch, snapshot);
  deleteSearchEntry(batch, workspaceRef, snapshot.ref, decodeSnapshot(snapshot));
}
