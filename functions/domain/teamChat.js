import * as z from 'zod/mini';

import { summarizeMessage } from './messages.js';
import { hasMinimumRole } from './roles.js';
import { createRequiredTextSchema, documentIdSchema } from './schemas.js';

export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_GROUP_MEMBER_COUNT = 100;

const INITIAL_MEMBER_STATE = { unreadCount: 0, readAt: null, isMuted: false };

export const teammateIdsSchema = z
  .array(documentIdSchema)
  .check(z.maxLength(MAX_GROUP_MEMBER_COUNT - 1, 'too-many-members'));

/** `teammateIds` are the members other than the caller. */
export const GROUP_FIELD_SCHEMAS = {
  name: createRequiredTextSchema(MAX_GROUP_NAME_LENGTH),
  teammateIds: teammateIdsSchema.check(z.minLength(1, 'no-members')),
};

export function getTeamMessagesPath(threadId) {
  return `teamThreads/${threadId}/messages`;
}

/** Returns a thread's `memberIds` and `memberStates`. A continuing member keeps their state. */
export function createMembership(memberIds, previousStates = {}) {
  return {
    memberIds: [...new Set(memberIds)],
    memberStates: Object.fromEntries(memberIds.map((id) => [id, previousStates[id] ?? INITIAL_MEMBER_STATE])),
  };
}

export function getMemberState(thread, userId) {
  return thread.memberStates[userId] ?? INITIAL_MEMBER_STATE;
}

export function listTeammateIds(thread, userId) {
  return thread.memberIds.filter((id) => id !== userId);
}

/** Of a group's members, its owner, supervisors and admins change its name and members. */
export function canManageGroup(user, thread) {
  return thread.kind === 'group' && (thread.ownerId === user.id || hasMinimumRole(user.role, 'supervisor'));
}

/** `fields` needs `id`, `threadId`, `authorId` and `at`. An event has `details` of `{ eventName, userIds?, name? }`. */
export function createTeamMessage(fields) {
  return { type: 'text', body: '', attachments: [], mentions: [], quotedMessage: null, details: null, ...fields };
}

/** Returns the copy of a message that a thread's row or a quote shows. */
export function summarizeTeamMessage(message) {
  const { id, type, authorId, details } = message;
  return { id, type, authorId, details, body: summarizeMessage(message).body };
}

/** Returns the `memberStates` after a message by `authorId`, who has thereby read the thread. */
export function countUnreadMessage(thread, { authorId, at }) {
  return Object.fromEntries(
    Object.entries(thread.memberStates).map(([id, state]) => [
      id,
      id === authorId ? { ...state, unreadCount: 0, readAt: at } : { ...state, unreadCount: state.unreadCount + 1 },
    ]),
  );
}

/** Returns the time up to which every teammate of `userId` has read the thread. */
export function getReadByAllTime(thread, userId) {
  const readTimes = listTeammateIds(thread, userId).map((id) => getMemberState(thread, id).readAt ?? 0);
  return readTimes.length === 0 ? 0 : Math.min(...readTimes);
}
