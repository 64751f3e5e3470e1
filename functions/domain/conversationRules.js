import { getReplyWindowRemainingMs } from './channelPolicies.js';
import { hasMinimumRole } from './roles.js';

/** Agents transfer and close the conversations that they hold; supervisors and admins, any. */
export function canManageConversation(user, conversation) {
  return conversation.assigneeId === user.id || hasMinimumRole(user.role, 'supervisor');
}

/** Returns the error reason that prevents `userId` from sending a template, or null when nothing does. */
export function getTemplateRefusalReason(conversation, userId) {
  if (conversation.assigneeId !== userId) {
    return 'not-assignee';
  }
  return conversation.status === 'closed' ? 'conversation-closed' : null;
}

/** Returns the error reason that prevents `userId` from sending free text, or null when nothing does. */
export function getReplyRefusalReason(conversation, userId, now) {
  const windowReason = getReplyWindowRemainingMs(conversation, now) > 0 ? null : 'reply-window-closed';
  return getTemplateRefusalReason(conversation, userId) ?? windowReason;
}

/** Returns the error reason when the channel's `groupPermissions` keep `user` from writing to a group, or null. */
export function getGroupRefusalReason(conversation, channel, user) {
  const isRestricted = conversation.isGroup && channel?.groupPermissions === 'admins';
  return isRestricted && user.role !== 'admin' ? 'group-admins-only' : null;
}

export function isAvailableUser({ status, availability }) {
  return status === 'active' && availability === 'available';
}

/** Returns the available candidate with the lowest `openConversationCount`, or null when none is available. */
export function pickTeamAssignee(candidates) {
  const availableCandidates = candidates
    .filter(isAvailableUser)
    .sort((first, second) => first.openConversationCount - second.openConversationCount);
  return availableCandidates[0] ?? null;
}
