import { deleteIfUnchanged, updateIfUnchanged, upsertIfUnchanged } from '../database/commitWithRetry.js';
import { getContactAddressRef } from '../database/references.js';

const FIELDS_BY_ADDRESS_TYPE = { phone: 'phones', email: 'emails' };

function listAddressKeys({ phones = [], emails = [], handles = [] }) {
  return [
    ...phones.map((phone) => ['phone', phone]),
    ...emails.map((email) => ['email', email]),
    ...handles.map(({ channelId, externalId }) => ['handle', channelId, externalId]),
  ];
}

function subtractKeys(addressKeys, excludedKeys) {
  const excludedIds = new Set(excludedKeys.map((key) => key.join()));
  return addressKeys.filter((key) => !excludedIds.has(key.join()));
}

// Contacts can share an address. Its lookup stays with the first of them.
async function claimAddress(workspaceRef, batch, contactId, addressKey) {
  const lookup = await getContactAddressRef(workspaceRef, addressKey).get();
  if (!lookup.exists) {
    batch.create(lookup.ref, { contactId });
  }
}

async function findOtherHolderId(workspaceRef, contactId, [addressType, address]) {
  const field = FIELDS_BY_ADDRESS_TYPE[addressType];
  if (!field) {
    return undefined;
  }
  const holders = await workspaceRef.collection('contacts').where(field, 'array-contains', address).limit(2).get();
  return holders.docs.find(({ id }) => id !== contactId)?.id;
}

async function releaseAddress(workspaceRef, batch, contactId, addressKey) {
  const lookup = await getContactAddressRef(workspaceRef, addressKey).get();
  if (lookup.get('contactId') !== contactId) {
    return;
  }
  const otherHolderId = await findOtherHolderId(workspaceRef, contactId, addressKey);
  if (otherHolderId) {
    updateIfUnchanged(batch, lookup, { contactId: otherHolderId });
  } else {
    deleteIfUnchanged(batch, lookup);
  }
}

/** Updates the lookups that match a message or call to a contact whose fields change from `previous` to `next`. */
export async function updateAddressLookups({ workspaceRef }, batch, contactId, { previous, next }) {
  const previousKeys = listAddressKeys(previous);
  const nextKeys = listAddressKeys(next);
  await Promise.all([
    ...subtractKeys(nextKeys, previousKeys).map((key) => claimAddress(workspaceRef, batch, contactId, key)),
    ...subtractKeys(previousKeys, nextKeys).map((key) => releaseAddress(workspaceRef, batch, contactId, key)),
  ]);
}

/** Makes the `lookup` snapshot refer to `contactId`. */
export function setAddressHolder(batch, lookup, contactId) {
  if (lookup.get('contactId') !== contactId) {
    upsertIfUnchanged(batch, lookup, { contactId });
  }
}

export async function moveAddressLookups({ workspaceRef }, batch, { fromContactId, toContactId }) {
  const lookups = await workspaceRef.collection('contactAddresses').where('contactId', '==', fromContactId).get();
  lookups.docs.forEach((lookup) => setAddressHolder(batch, lookup, toContactId));
}
