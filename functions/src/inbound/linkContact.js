import { createContactDocument } from '../contacts/contactWrites.js';
import { upsertIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot } from '../database/documents.js';
import { getContactAddressRef, getContactRef } from '../database/references.js';
import { updateIndexedRecord } from '../search/indexedRecords.js';

async function findContactSnapshot({ firestore, workspaceRef }, candidateIds) {
  const contactRefs = [...new Set(candidateIds.filter(Boolean))].map((id) => getContactRef(workspaceRef, id));
  const snapshots = contactRefs.length > 0 ? await firestore.getAll(...contactRefs) : [];
  return snapshots.find(({ exists }) => exists);
}

function createContact(context, batch, { customer, handles, phones }) {
  const contactRef = context.workspaceRef.collection('contacts').doc();
  const { emails = [] } = customer;
  const name = customer.name ?? phones[0] ?? emails[0] ?? '';
  createContactDocument(context, batch, contactRef, { name, phones, emails, handles });
  return { contactId: contactRef.id, contactName: name };
}

function extendContact(context, batch, snapshot, { handles, phones }) {
  const contact = decodeSnapshot(snapshot);
  const newHandles = handles.filter(
    (handle) =>
      !contact.handles.some(
        ({ channel, externalId }) => channel === handle.channel && externalId === handle.externalId,
      ),
  );
  // Only a new handle adds its phone, so that a number which an agent removed stays removed.
  if (newHandles.length > 0) {
    const hasPhone = phones.some((phone) => contact.phones.includes(phone));
    const update = {
      handles: [...contact.handles, ...newHandles],
      phones: hasPhone ? contact.phones : [...contact.phones, ...phones.slice(0, 1)],
    };
    updateIndexedRecord(context, batch, snapshot, update);
  }
  return newHandles.length > 0;
}

/**
 * Matches `customer` to a contact: the conversation's `contactId`, then a provider id, a phone or an email. Creates
 * the contact when none matches. Returns the conversation's `{ contactId, contactName }`.
 */
export async function linkContact(context, batch, { channelType, customer, contactId }) {
  const { firestore, workspaceRef, channelId } = context;
  const handles = customer.externalIds.map((externalId) => ({ channel: channelType, channelId, externalId }));
  const addressKeys = [
    ...customer.externalIds.map((externalId) => ['handle', channelId, externalId]),
    ...customer.phones.map((phone) => ['phone', phone]),
    ...(customer.emails ?? []).map((email) => ['email', email]),
  ];
  const addressSnapshots = await firestore.getAll(...addressKeys.map((key) => getContactAddressRef(workspaceRef, key)));
  const candidateIds = [contactId, ...addressSnapshots.map((snapshot) => snapshot.get('contactId'))];
  const contactSnapshot = await findContactSnapshot(context, candidateIds);

  // The handles and the email or preferred phone form get lookups; the other phone forms serve only for matching.
  const ownAddressSnapshots = addressSnapshots.slice(0, handles.length + 1);

  if (contactSnapshot) {
    const isExtended = extendContact(context, batch, contactSnapshot, { handles, phones: customer.phones });
    const missingSnapshots = isExtended ? ownAddressSnapshots.filter(({ exists }) => !exists) : [];
    missingSnapshots.forEach(({ ref }) => batch.create(ref, { contactId: contactSnapshot.id }));
    return { contactId: contactSnapshot.id, contactName: contactSnapshot.get('name') };
  }

  const link = createContact(context, batch, { customer, handles, phones: customer.phones.slice(0, 1) });
  // A lookup that exists here points to a deleted contact.
  ownAddressSnapshots.forEach((snapshot) => upsertIfUnchanged(batch, snapshot, { contactId: link.contactId }));
  return link;
}
