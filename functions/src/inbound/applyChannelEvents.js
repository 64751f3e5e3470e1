import pMap from 'p-map';

import { storeMessengerMessage } from '../channels/messenger/storeMessengerMessage.js';
import { setChannelStatus } from '../channels/setChannelStatus.js';
import { storeComment } from '../comments/storeComment.js';
import { getDocument } from '../database/documents.js';
import { getChannelAccountRef, getWorkspaceRef } from '../database/references.js';
import { applyTemplateUpdate } from '../templates/applyTemplateUpdate.js';
import { applyAccountStatus } from './applyAccountStatus.js';
import { applyCustomerUpdate } from './applyCustomerUpdate.js';
import { applyDeliveryStatus } from './applyDeliveryStatus.js';
import { applyWatermark } from './applyWatermark.js';
import { storeChannelMessage } from './storeChannelMessage.js';
import { storeUnprocessedEvent } from './storeUnprocessedEvent.js';

const QUEUE_CONCURRENCY = 20;

const GLOBAL_HANDLERS = {
  unparsed: storeUnprocessedEvent,
  accountStatus: applyAccountStatus,
  templateUpdate: applyTemplateUpdate,
};

// These receive the services with the `workspaceRef` and `channelId` of the event's account.
const CHANNEL_HANDLERS = {
  message: storeChannelMessage,
  messengerMessage: storeMessengerMessage,
  comment: storeComment,
  deliveryStatus: applyDeliveryStatus,
  watermark: applyWatermark,
  channelStatus: ({ workspaceRef, channelId }, event) => setChannelStatus(workspaceRef, channelId, event),
  customerUpdate: applyCustomerUpdate,
};

async function applyEvent(services, event) {
  if (event.kind in GLOBAL_HANDLERS) {
    await GLOBAL_HANDLERS[event.kind](services, event);
    return;
  }
  const { firestore, logger } = services;
  const account = await getDocument(getChannelAccountRef(firestore, event.channelType, event.externalAccountId));
  if (!account) {
    logger.warn(`No channel has ${event.channelType} externalAccountId ${event.externalAccountId}`);
    return;
  }
  const workspaceRef = getWorkspaceRef(firestore, account.workspaceId);
  await CHANNEL_HANDLERS[event.kind]({ ...services, workspaceRef, channelId: account.channelId }, event);
}

function groupIntoQueues(events) {
  const queuesByKey = new Map();
  for (const event of events) {
    const queueKey = event.groupId ?? event.customer?.externalIds[0] ?? event.externalId;
    if (!queuesByKey.has(queueKey)) {
      queuesByKey.set(queueKey, []);
    }
    queuesByKey.get(queueKey).push(event);
  }
  return queuesByKey.values();
}

/**
 * Stores channel-neutral events: those of one conversation in order, the rest concurrently. Rejects when any event
 * failed, after trying all of them. Every handler is idempotent. Besides `channelType` and `externalAccountId`:
 *
 * - `message`: `{ direction, externalId, at, customer, groupId, content, quotedExternalId?, change? }`. `customer` is
 *   `{ externalIds, phones, name, address }`, `content` holds message fields, and `change` is
 *   `{ kind, targetExternalId }` for a reaction, edit or deletion. An email names its thread in `conversationId`,
 *   which is null for a new one. `conversationFields` are copied to the conversation.
 * - `messengerMessage`: a `message` without a customer name, and with `correlationId` when it is an echo
 * - `comment`: `{ verb, externalId, at, content }`
 * - `watermark`: `{ customer, deliveryStatus, watermarkAt or externalId }`
 * - `channelStatus`: `{ status, errorReason }`
 * - `deliveryStatus`: `{ externalId, correlationId, deliveryStatus, failureReason }`
 * - `customerUpdate`: `{ customer, conversationFields }`
 * - `accountStatus`: `{ businessAccountId, channelStatus }`
 * - `templateUpdate`: `{ businessAccountId, externalId, name, at, review }`
 * - `unparsed`: `{ payload, description }`
 */
export async function applyChannelEvents(services, events) {
  await pMap(
    groupIntoQueues(events),
    (queue) => pMap(queue, (event) => applyEvent(services, event), { concurrency: 1, stopOnError: false }),
    { concurrency: QUEUE_CONCURRENCY, stopOnError: false },
  );
}
