import {
  getGroupRefusalReason,
  getReplyRefusalReason,
  getTemplateRefusalReason,
} from '@dostika/domain/conversationRules';

import { findChannelProvider } from '../channels/channelProviders.js';
import { getDocument } from '../database/documents.js';
import { getChannelRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';

// Providers have no idempotency key. A function claims a message in one atomic commit, and only the claim's holder calls
// the provider. The lease outlasts the function timeout, so an expired lease means that its holder has stopped.
const LEASE_MS = 90000;

export function createClaimFields(attemptCount, now) {
  return { deliveryStatus: 'pending', failureReason: null, attemptCount, leaseExpiresAt: now + LEASE_MS, at: now };
}

export async function getSendingChannel({ workspaceRef }, channelId) {
  const channel = await getDocument(getChannelRef(workspaceRef, channelId));
  if (!channel || channel.status === 'disconnected' || !findChannelProvider(channel.type)) {
    throw new OperationError('channel-disconnected', `Channel ${channelId} with status ${channel?.status} cannot send`);
  }
  return channel;
}

/** Throws unless the caller may send in `conversation` now. Returns the conversation's channel. */
export async function authorizeSend(context, conversation, { templateId }) {
  const { id, status, assigneeId, lastInboundAt, channelId } = conversation;
  const refusalReason = templateId
    ? getTemplateRefusalReason(conversation, context.user.id)
    : getReplyRefusalReason(conversation, context.user.id, context.getNow());
  if (refusalReason) {
    throw new OperationError(
      refusalReason,
      `Conversation ${id} has status ${status}, assigneeId ${assigneeId} and lastInboundAt ${lastInboundAt}`,
    );
  }
  const channel = await getSendingChannel(context, channelId);
  const groupRefusalReason = getGroupRefusalReason(conversation, channel, context.user);
  if (groupRefusalReason) {
    throw new OperationError(
      groupRefusalReason,
      `Channel ${channelId} has groupPermissions ${channel.groupPermissions}`,
    );
  }
  return channel;
}
