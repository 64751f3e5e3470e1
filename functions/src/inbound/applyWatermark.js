import { isAcceptedStatus, shouldApplyDeliveryStatus } from '@dostika/domain/deliveryStatus';

import { listCustomerVisibleMessages } from '../conversations/customerVisibleMessages.js';
import { recordDeliveryStatus } from '../outbound/recordDeliveryStatus.js';
import { findConversationByKeys } from './conversationLookup.js';

const RECENT_MESSAGE_COUNT = 30;

/** Applies `deliveryStatus` to the recent replies up to `watermarkAt`, or up to the one with `externalId`. */
export async function applyWatermark(context, { customer, deliveryStatus, watermarkAt, externalId }) {
  const { conversation } = await findConversationByKeys(context, customer.externalIds);
  if (!conversation) {
    return;
  }
  const messages = await listCustomerVisibleMessages(context.workspaceRef, conversation.id, RECENT_MESSAGE_COUNT);
  const latestAt = watermarkAt ?? messages.find((message) => message.externalId === externalId)?.at;
  const replies = messages.filter(
    (message) =>
      message.direction === 'out' &&
      message.at <= latestAt &&
      isAcceptedStatus(message.deliveryStatus) &&
      shouldApplyDeliveryStatus(message, deliveryStatus),
  );
  for (const { id: messageId } of replies) {
    await recordDeliveryStatus(context, { conversationId: conversation.id, messageId }, { deliveryStatus });
  }
}
