import { getSortName } from '@dostika/domain/contacts';

import { decodeSnapshot } from '../database/documents.js';
import { getContactRef } from '../database/references.js';
import { addJob } from '../jobs/addJob.js';
import { createIndexedRecord, deleteIndexedRecord, updateIndexedRecord } from '../search/indexedRecords.js';
import { moveAddressLookups, setAddressHolder, updateAddressLookups } from './contactAddresses.js';

// These add their writes to a `commitWithRetry` batch. `fields` are in their stored form: see resolveContactFields.

/** Creates a contact and its search entry. The caller writes the address lookups. */
export function createContactDocument(context, batch, contactRef, fields) {
  const defaults = { companyId: null, companyName: '', phones: [], emails: [], handles: [], tags: [] };
  createIndexedRecord(context, batch, contactRef, { ...defaults, ...fields, sortName: getSortName(fields.name) });
}

function updateContactDocument(context, batch, snapshot, fields) {
  const name = fields.name ?? snapshot.get('name');
  updateIndexedRecord(context, batch, snapshot, { ...fields, sortName: getSortName(name) });
  if (name !== snapshot.get('name')) {
    addJob(batch, context, 'contactRenamed', { contactId: snapshot.id });
  }
}

/** Creates or updates the contact of `snapshot`, with its search entry, its lookups and the copies of its name. */
export async function saveContact(context, batch, snapshot, fields) {
  const previous = decodeSnapshot(snapshot) ?? {};
  const next = { ...previous, ...fields };
  await updateAddressLookups(context, batch, snapshot.id, { previous, next });
  const phones = (fields.phones ?? []).filter((phone) => !previous.phones?.includes(phone));
  if (phones.length > 0) {
    addJob(batch, context, 'contactPhonesAdded', { contactId: snapshot.id, phones });
  }
  if (snapshot.exists) {
    updateContactDocument(context, batch, snapshot, fields);
  } else {
    createContactDocument(context, batch, snapshot.ref, fields);
  }
}

/** Deletes a contact with its search entry and lookups. A job unlinks the records that refer to it. */
export async function removeContact(context, batch, snapshot) {
  await updateAddressLookups(context, batch, snapshot.id, { previous: decodeSnapshot(snapshot), next: {} });
  deleteIndexedRecord(context, batch, snapshot);
  addJob(batch, context, 'contactDeleted', { contactId: snapshot.id });
}

/** Updates the contact of `snapshot` and deletes its duplicate. A job moves the records that refer to the duplicate. */
export async function saveMergedContact(context, batch, { snapshot, duplicateSnapshot }, fields) {
  await moveAddressLookups(context, batch, { fromContactId: duplicateSnapshot.id, toContactId: snapshot.id });
  updateContactDocument(context, batch, snapshot, fields);
  deleteIndexedRecord(context, batch, duplicateSnapshot);
  addJob(batch, context, 'contactsMerged', { duplicateId: duplicateSnapshot.id });
}

/** Saves contacts that have only gained addresses, without further reads. A stored one has its `snapshot`. */
export function saveImportedContacts(context, batch, contacts, { lookupsByAddress, contactsByAddress }) {
  for (const { id, snapshot, name, phones, emails, tags, companyId, companyName } of contacts) {
    const fields = { name, phones, emails, tags, companyId, companyName };
    if (snapshot) {
      updateContactDocument(context, batch, snapshot, fields);
    } else {
      createContactDocument(context, batch, getContactRef(context.workspaceRef, id), fields);
    }
  }
  for (const [address, lookup] of lookupsByAddress) {
    if (contactsByAddress.has(address)) {
      setAddressHolder(batch, lookup, contactsByAddress.get(address).id);
    }
  }
}
