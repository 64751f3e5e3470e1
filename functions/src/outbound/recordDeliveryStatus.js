import { getDeliveryUpdate } from '@dostika/domain/conversationUpdates';
import { isAcceptedStatus, shouldApplyDeliveryStatus } from '@dostika/domain/deliveryStatus';

import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { getConversationRef, getExternalMessageRef, getMessageRef } from '../database/references.js';
import { addJob } from '../jobs/addJob.js';
import { countFirstResponse } from '../teamOverview/conversationCounters.js';

const ACCOUNT_FAILURE_REASONS = ['payment-required', 'account-restricted'];

// A redelivered `sent` or `failed` of an attempt that Retry replaced says nothing about the current attempt.
function isAboutReplacedAttempt(message, { externalId, deliveryStatus }) {
  return Boolean(message.replacedExternalIds?.includes(externalId)) && ['sent', 'failed'].includes(deliveryStatus);
}

// A lost response says nothing about a message whose echo or status has already arrived.
function isSupersededUncertainty(message, { failureReason }) {
  return failureReason === 'outcome-unknown' && message.deliveryStatus !== 'pending';
}

function addFailureJobs(batch, context, { channelId, hasReopened }, message) {
  const { conversationId, sentById, failureReason, type, details } = message;
  if (sentById || hasReopened) {
    addJob(batch, context, 'replyFailed', { conversationId, sentById, hasReopened });
  }
  // These failures would repeat for every agent.
  if (ACCOUNT_FAILURE_REASONS.includes(failureReason)) {
    addJob(batch, context, 'accountRefusedSend', { channelId, failureReason });
  } else if (failureReason === 'template-unavailable' && type === 'template') {
    addJob(batch, context, 'templatesOutdated', { channelId, name: details.name });
  }
}

/** Applies `report` to an outbound message and its Inbox row, and returns the resulting message. */
export function recordDeliveryStatus(context, { conversationId, messageId }, report) {
  const { firestore, workspaceRef } = context;

  return commitWithRetry(firestore, async (batch) => {
    const [conversationSnapshot, messageSnapshot] = await firestore.getAll(
      getConversationRef(workspaceRef, conversationId),
      getMessageRef(workspaceRef, conversationId, messageId),
    );
    const conversation = decodeSnapshot(conversationSnapshot);
    const message = decodeSnapshot(messageSnapshot);
    if (
      message?.direction !== 'out' ||
      isAboutReplacedAttempt(message, report) ||
      isSupersededUncertainty(message, report) ||
      !shouldApplyDeliveryStatus(message, report.deliveryStatus)
    ) {
      return message;
    }

    const { deliveryStatus, failureReason = null, externalId = message.externalId } = report;
    const messageUpdate = { deliveryStatus, failureReason, externalId, leaseExpiresAt: null };
    const updatedMessage = { ...message, ...messageUpdate };
    updateIfUnchanged(batch, messageSnapshot, messageUpdate);
    if (externalId !== message.externalId) {
      batch.set(getExternalMessageRef(workspaceRef, conversation.channelId, externalId), { conversationId, messageId });
    }
    const isNewlyAccepted = isAcceptedStatus(deliveryStatus) && !isAcceptedStatus(message.deliveryStatus);
    const conversationUpdate = {
      ...getDeliveryUpdate(conversation, message.deliveryStatus, updatedMessage),
      ...(isNewlyAccepted && countFirstResponse(batch, workspaceRef, conversation, message)),
    };
    if (deliveryStatus === 'failed') {
      const hasReopened = conversationUpdate.status === 'unassigned';
      addFailureJobs(batch, context, { channelId: conversation.channelId, hasReopened }, updatedMessage);
    }
    if (Object.keys(conversationUpdate).length > 0) {
      updateIfUnchanged(batch, conversationSnapshot, encodeWithUpdatedAt(conversationUpdate));
    }
    return updatedMessage;
  });
}
