import { randomUUID } from 'node:crypto';

import { encodeFields } from '@dostika/domain/documentCodec';
import { createTeamMessage, getTeamMessagesPath, summarizeTeamMessage } from '@dostika/domain/teamChat';

import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt, getDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';

export function getTeamThreadRef(workspaceRef, threadId) {
  return workspaceRef.collection('teamThreads').doc(threadId);
}

export function getTeamMessageRef(workspaceRef, threadId, messageId) {
  return workspaceRef.collection(getTeamMessagesPath(threadId)).doc(messageId);
}

export function assertThreadMember(thread, userId) {
  if (!thread?.memberIds.includes(userId)) {
    throw new OperationError('not-thread-member', `User ${userId} is not in the memberIds of the thread`);
  }
}

export async function assertActiveUsers({ workspaceRef }, userIds) {
  const users = await Promise.all(userIds.map((id) => getDocument(getUserRef(workspaceRef, id))));
  const inactiveId = userIds.find((id, index) => users[index]?.status !== 'active');
  if (inactiveId) {
    throw new OperationError('teammate-unavailable', `User ${inactiveId} is not an active member of the workspace`);
  }
}

/**
 * Changes a thread of which the caller is a member. `prepareChanges(batch, thread)` may add writes, and returns the
 * thread's changed fields or null. The commit fails, and is retried, when the membership has changed meanwhile.
 */
export function changeTeamThread({ firestore, workspaceRef, user }, threadId, prepareChanges) {
  return commitWithRetry(firestore, async (batch) => {
    const snapshot = await getTeamThreadRef(workspaceRef, threadId).get();
    const thread = decodeSnapshot(snapshot);
    assertThreadMember(thread, user.id);
    const changes = await prepareChanges(batch, thread);
    if (changes) {
      updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt(changes));
    }
  });
}

/** Adds a message by the caller to `batch`, and returns the thread's `lastMessage` and `lastMessageAt`. */
export function addTeamMessage({ workspaceRef, user, getNow }, batch, thread, fields) {
  // Read markers compare times, so each message is later than the one before, whichever instance stores it.
  const at = Math.max(getNow(), thread.lastMessageAt + 1);
  const message = createTeamMessage({ ...fields, threadId: thread.id, authorId: user.id, at });
  const { id, ...storedFields } = message;
  batch.create(getTeamMessageRef(workspaceRef, thread.id, id), encodeFields(storedFields));
  return { lastMessage: summarizeTeamMessage(message), lastMessageAt: at };
}

/** Like `addTeamMessage`, for a change to the group. It counts as unread for no one. */
export function addGroupEvent(context, batch, thread, details) {
  return addTeamMessage(context, batch, thread, { id: randomUUID(), type: 'event', details });
}

export function getMemberStateChanges({ memberStates }, userId, fields) {
  return { memberStates: { ...memberStates, [userId]: { ...memberStates[userId], ...fields } } };
}
