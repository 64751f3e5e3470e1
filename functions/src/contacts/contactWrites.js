import { getSortName } from '@dostika/domain/contacts';

import { decodeSnapshot } from '../database/documents.js';
import { addJob } from '../jobs/addJob.js';
import { createIndexedRecord, deleteIndexedRecord, updateIndexedRecord } from '../search/indexedRecords.js';
import { updateAddressLookups } from './contactAddresses.js';

// These add their writes to a `commitWithRetry` batch. `fields` are in their stored form: see resolveContactFields.

/** Creates a contact and its search entry. The caller writes the address lookups. */
export function createContactDocument(context, batch, contactRef, fields) {
  const defaults = { companyId: null, companyName: '', phones: [], emails: [], handles: [], tags: [] };
  createIndexedRecord(context, batch, contactRef, { ...defaults, ...fields, sortName: getSortName(fields.name) });
}

/** Creates or updates the contact of `snapshot`, with its search entry, its lookups and the copies of its name. */
export async function saveContact(context, batch, snapshot, fields) {
  const previous = decodeSnapshot(snapshot) ?? {};
  const next = { ...previous, ...fields };
  await updateAddressLookups(context, batch, snapshot.id, { previous, next });
  if (!snapshot.exists) {
    createContactDocument(context, batch, snapshot.ref, fields);
    return;
  }
  updateIndexedRecord(context, batch, snapshot, { ...fields, sortName: getSortName(next.name) });
  if (next.name !== previous.name) {
    addJob(batch, context, 'contactRenamed', { contactId: snapshot.id });
  }
}

/** Deletes a contact with its search entry and lookups. A job unlinks the records that refer to it. */
export async function removeContact(context, batch, snapshot) {
  await updateAddressLookups(context, batch, snapshot.id, { previous: decodeSnapshot(snapshot), next: {} });
  deleteIndexedRecord(context, batch, snapshot);
  addJob(batch, context, 'contactDeleted', { contactId: snapshot.id });
}
