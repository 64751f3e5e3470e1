import { createHash } from 'node:crypto';

/** Provider ids can contain "/" and exceed the document id limit, so a lookup id is a hash of its key. */
export function createLookupId(...keyParts) {
  return createHash('sha256').update(JSON.stringify(keyParts)).digest('hex').slice(0, 40);
}

export function getWorkspaceRef(firestore, workspaceId) {
  return firestore.collection('workspaces').doc(workspaceId);
}

export function getMembershipRef(firestore, userId) {
  return firestore.collection('memberships').doc(userId);
}

export function getChannelAccountRef(firestore, channelType, externalAccountId) {
  return firestore.collection('channelAccounts').doc(`${channelType}_${encodeURIComponent(externalAccountId)}`);
}

export function getUserRef(workspaceRef, userId) {
  return workspaceRef.collection('users').doc(userId);
}

export function getMfaCredentialRef(workspaceRef, userId) {
  return workspaceRef.collection('mfaCredentials').doc(userId);
}

export function getMfaResetRef(workspaceRef, userId) {
  return workspaceRef.collection('mfaResets').doc(userId);
}

export function getChannelRef(workspaceRef, channelId) {
  return workspaceRef.collection('channels').doc(channelId);
}

export function getChannelSecretRef(workspaceRef, channelId) {
  return workspaceRef.collection('channelSecrets').doc(channelId);
}

export function getContactRef(workspaceRef, contactId) {
  return workspaceRef.collection('contacts').doc(contactId);
}

/** `addressKey` is `['phone', e164]`, `['email', address]` or `['handle', channelId, externalId]`. */
export function getContactAddressRef(workspaceRef, addressKey) {
  return workspaceRef.collection('contactAddresses').doc(createLookupId(...addressKey));
}

export function getConversationRef(workspaceRef, conversationId) {
  return workspaceRef.collection('conversations').doc(conversationId);
}

/** `conversationKey` is a provider's id of a customer or a group. One conversation can have several. */
export function getConversationKeyRef(workspaceRef, channelId, conversationKey) {
  return workspaceRef.collection('conversationKeys').doc(createLookupId(channelId, conversationKey));
}

export function getMessageRef(workspaceRef, conversationId, messageId) {
  return getConversationRef(workspaceRef, conversationId).collection('messages').doc(messageId);
}

export function getExternalMessageRef(workspaceRef, channelId, externalId) {
  return workspaceRef.collection('externalMessages').doc(createLookupId(channelId, externalId));
}
