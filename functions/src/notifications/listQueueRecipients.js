import { shouldNotifyUser } from '@dostika/domain/notificationRules';
import { FieldPath } from 'firebase-admin/firestore';

import { decodeSnapshot } from '../database/documents.js';

// Without a limit, a workspace's notifications would grow with the square of its size.
const MAX_RECIPIENT_COUNT = 50;

async function readRecipients(query, count) {
  if (count === 0) {
    return [];
  }
  const { docs } = await query.limit(MAX_RECIPIENT_COUNT).get();
  const recipients = docs
    .map(decodeSnapshot)
    .filter((user) => shouldNotifyUser(user, { kind: 'newConversation' }))
    .slice(0, count);
  if (docs.length < MAX_RECIPIENT_COUNT) {
    return recipients;
  }
  return [...recipients, ...(await readRecipients(query.startAfter(docs.at(-1).id), count - recipients.length))];
}

/** Returns the users to notify of a new conversation. They follow its random id, so each conversation has others. */
export async function listQueueRecipients(workspaceRef, conversationId) {
  const query = workspaceRef
    .collection('users')
    .where('availability', '==', 'available')
    .orderBy(FieldPath.documentId());
  const laterUsers = await readRecipients(query.startAt(conversationId), MAX_RECIPIENT_COUNT);
  const earlierUsers = await readRecipients(query.endBefore(conversationId), MAX_RECIPIENT_COUNT - laterUsers.length);
  return [...laterUsers, ...earlierUsers];
}
