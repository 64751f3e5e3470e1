import { MEMBERS } from './setUpRules.js';

const SHOP = 'workspaces/shop';

/** One document of each collection that no client writes, with the callers who may read it. */
export const SERVER_WRITTEN_DOCUMENTS = [
  { path: SHOP, readers: MEMBERS },
  { path: `${SHOP}/attachmentContents/one`, readers: [] },
  { path: `${SHOP}/attachmentContents/one/chunks/0`, readers: [] },
  { path: `${SHOP}/attachments/one`, readers: [], fields: { uploadedById: 'owner' } },
  { path: `${SHOP}/channels/one`, readers: MEMBERS },
  { path: `${SHOP}/channelSecrets/one`, readers: [] },
  { path: `${SHOP}/companies/one`, readers: MEMBERS },
  { path: `${SHOP}/contactAddresses/one`, readers: [] },
  { path: `${SHOP}/contacts/one`, readers: MEMBERS },
  { path: `${SHOP}/conversationKeys/one`, readers: [] },
  { path: `${SHOP}/conversations/one`, readers: MEMBERS, fields: { assigneeId: 'owner', status: 'assigned' } },
  { path: `${SHOP}/conversations/one/messages/one`, readers: MEMBERS, fields: { sentById: 'owner' } },
  { path: `${SHOP}/counters/tickets`, readers: [] },
  { path: `${SHOP}/externalMessages/one`, readers: [] },
  { path: `${SHOP}/mfaCredentials/owner`, readers: [] },
  { path: `${SHOP}/mfaResets/owner`, readers: [] },
  { path: `${SHOP}/searchEntries/one`, readers: [] },
  { path: `${SHOP}/outcomeCodes/one`, readers: MEMBERS },
  { path: `${SHOP}/pbxSecrets/current`, readers: [] },
  { path: `${SHOP}/sipPasswords/owner`, readers: [] },
  { path: `${SHOP}/teams/one`, readers: MEMBERS },
  { path: `${SHOP}/templates/one`, readers: MEMBERS },
  { path: `${SHOP}/tickets/one`, readers: MEMBERS, fields: { assigneeId: 'owner' } },
  { path: `${SHOP}/tickets/one/activity/one`, readers: MEMBERS, fields: { authorId: 'owner' } },
  { path: 'channelAccounts/one', readers: [] },
  { path: 'invitations/one', readers: [] },
  { path: 'jobs/one', readers: [] },
  { path: 'memberships/owner', readers: [] },
  { path: 'oauthGrants/one', readers: [], fields: { userId: 'admin' } },
  { path: 'oauthStates/one', readers: [], fields: { userId: 'admin' } },
  { path: 'unprocessedEvents/one', readers: [] },
];
