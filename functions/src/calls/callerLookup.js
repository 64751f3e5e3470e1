import { truncateText } from '@dostika/domain/truncateText';

import { decodeSnapshot, getDocument } from '../database/documents.js';
import { getContactAddressRef, getContactRef } from '../database/references.js';

const MAX_NAME_LENGTH = 100;

export function createExtensionQuery(workspaceRef, extension) {
  return workspaceRef.collection('users').where('extension', '==', extension).where('status', '==', 'active').limit(1);
}

export async function findUserByExtension(workspaceRef, extension) {
  const users = await createExtensionQuery(workspaceRef, extension).get();
  return users.empty ? null : decodeSnapshot(users.docs[0]);
}

async function findContactByNumber(workspaceRef, number) {
  const address = await getDocument(getContactAddressRef(workspaceRef, ['phone', number]));
  return address && getDocument(getContactRef(workspaceRef, address.contactId));
}

/** Returns `{ contactId, contactName, companyId }`. A teammate's extension has a name but no `contactId`. */
export async function identifyCaller(workspaceRef, { number, contactId }) {
  if (number === '') {
    return { contactId: null, contactName: '', companyId: null };
  }
  const contact = contactId
    ? await getDocument(getContactRef(workspaceRef, contactId))
    : await findContactByNumber(workspaceRef, number);
  const person = contact ?? (await findUserByExtension(workspaceRef, number));
  // A contact created from a nameless message has its number as its name.
  const name = person && person.name !== number ? person.name : '';
  return {
    contactId: contact?.id ?? null,
    contactName: truncateText(name, MAX_NAME_LENGTH),
    companyId: contact?.companyId ?? null,
  };
}
