import { FieldPath } from 'firebase-admin/firestore';

import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { encodeWithUpdatedAt, getDocument } from '../database/documents.js';
import { getContactRef } from '../database/references.js';
import { updateIndexedRecord } from '../search/indexedRecords.js';
import { getCompanyRef } from './companyWrites.js';

// A ticket's search entry can hold 2,000 tokens, and a commit has a size limit.
const PAGE_SIZE = 50;
// The documents of these collections have `contactId` and a copy of the name in `contactName`.
const CONTACT_COLLECTIONS = ['conversations', 'tickets', 'calls', 'calendarItems'];
const INDEXED_COLLECTIONS = ['contacts', 'tickets'];

/** Calls `writePage(batch, snapshots)` for each page of the documents whose `field` equals `id`. */
async function writeLinkedPages({ firestore, workspaceRef }, { collectionName, field, id }, writePage) {
  let query = workspaceRef
    .collection(collectionName)
    .where(field, '==', id)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  while (query) {
    const snapshots = await commitWithRetry(firestore, async (batch) => {
      const { docs } = await query.get();
      await writePage(batch, docs);
      return docs;
    });
    query = snapshots.length === PAGE_SIZE ? query.startAfter(snapshots.at(-1).id) : null;
  }
}

function updateRecords(context, batch, snapshots, changes) {
  for (const snapshot of snapshots) {
    if (INDEXED_COLLECTIONS.includes(snapshot.ref.parent.id)) {
      updateIndexedRecord(context, batch, snapshot, changes);
    } else {
      updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt(changes));
    }
  }
}

// The name is read after each page, so that the job of an earlier rename cannot restore its value.
function copyName(context, link, { sourceRef, nameField }) {
  return writeLinkedPages(context, link, async (batch, snapshots) => {
    const source = await getDocument(sourceRef);
    if (source) {
      updateRecords(context, batch, snapshots, { [nameField]: source.name });
    }
  });
}

function createContactLink(collectionName, contactId) {
  return { collectionName, field: 'contactId', id: contactId };
}

function createCompanyLink(companyId) {
  return { collectionName: 'contacts', field: 'companyId', id: companyId };
}

export async function copyContactName(context, { contactId }) {
  const name = { sourceRef: getContactRef(context.workspaceRef, contactId), nameField: 'contactName' };
  await Promise.all(
    CONTACT_COLLECTIONS.map((collectionName) => copyName(context, createContactLink(collectionName, contactId), name)),
  );
}

/** Links the calls of `phones` that have no contact. */
export async function linkEarlierCalls(context, { contactId, phones }) {
  async function linkPage(batch, snapshots) {
    const unlinkedCalls = snapshots.filter((snapshot) => !snapshot.get('contactId'));
    const contact = await getDocument(getContactRef(context.workspaceRef, contactId));
    if (contact) {
      updateRecords(context, batch, unlinkedCalls, { contactId, contactName: contact.name });
    }
  }
  await Promise.all(
    phones.map((phone) => writeLinkedPages(context, { collectionName: 'calls', field: 'number', id: phone }, linkPage)),
  );
}

/** Records keep `contactName` as part of their history. Notes exist only on the contact, and are deleted with it. */
export async function unlinkContact(context, { contactId }) {
  await Promise.all([
    ...CONTACT_COLLECTIONS.map((collectionName) =>
      writeLinkedPages(context, createContactLink(collectionName, contactId), (batch, snapshots) =>
        updateRecords(context, batch, snapshots, { contactId: null }),
      ),
    ),
    writeLinkedPages(context, createContactLink('contactNotes', contactId), (batch, snapshots) =>
      snapshots.forEach(({ ref }) => batch.delete(ref)),
    ),
  ]);
}

async function findMergeTarget({ workspaceRef }, duplicateId) {
  const targets = await workspaceRef
    .collection('contacts')
    .where('mergedContactIds', 'array-contains', duplicateId)
    .limit(1)
    .get();
  return targets.docs[0];
}

/** Moves the records of a merged contact. Its target is looked up, because that may have been merged or deleted since. */
export async function moveContactRecords(context, { duplicateId }) {
  const target = await findMergeTarget(context, duplicateId);
  if (!target) {
    await unlinkContact(context, { contactId: duplicateId });
    return;
  }
  const moveRecords = (collectionName, changes) =>
    writeLinkedPages(context, createContactLink(collectionName, duplicateId), (batch, snapshots) =>
      updateRecords(context, batch, snapshots, changes),
    );
  await Promise.all([
    ...CONTACT_COLLECTIONS.map((collectionName) =>
      moveRecords(collectionName, { contactId: target.id, contactName: target.get('name') }),
    ),
    moveRecords('contactNotes', { contactId: target.id }),
  ]);
}

export function copyCompanyName(context, { companyId }) {
  const name = { sourceRef: getCompanyRef(context.workspaceRef, companyId), nameField: 'companyName' };
  return copyName(context, createCompanyLink(companyId), name);
}

export function unlinkCompany(context, { companyId }) {
  return writeLinkedPages(context, createCompanyLink(companyId), (batch, snapshots) =>
    updateRecords(context, batch, snapshots, { companyId: null, companyName: '' }),
  );
}
