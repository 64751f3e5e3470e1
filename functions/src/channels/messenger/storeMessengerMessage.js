import { saveContact } from '../../contacts/contactWrites.js';
import { listCustomerVisibleMessages } from '../../conversations/customerVisibleMessages.js';
import { commitWithRetry } from '../../database/commitWithRetry.js';
import { getContactRef } from '../../database/references.js';
import { findConversationByKeys } from '../../inbound/conversationLookup.js';
import { findMessageByExternalId } from '../../inbound/findMessageByExternalId.js';
import { storeChannelMessage } from '../../inbound/storeChannelMessage.js';
import { recordDeliveryStatus } from '../../outbound/recordDeliveryStatus.js';
import { fetchProfileName, getFallbackName } from './messengerProfiles.js';

const RECENT_MESSAGE_COUNT = 10;

// An Instagram echo has no correlation id, so one that precedes the send response is matched by its content.
function isEchoOf(message, { correlationId, content }) {
  const isUnconfirmed = message.deliveryStatus === 'pending' || message.failureReason === 'outcome-unknown';
  const hasSameContent = message.body === content.body && message.attachments.length === content.attachments?.length;
  return isUnconfirmed && (correlationId ? correlationId === message.id : hasSameContent);
}

// Recording the echo's id on our own reply makes the echo a duplicate.
async function confirmEchoedReply(context, conversationId, event) {
  const { externalId } = event;
  if (await findMessageByExternalId(context, conversationId, externalId)) {
    return;
  }
  const messages = await listCustomerVisibleMessages(context.workspaceRef, conversationId, RECENT_MESSAGE_COUNT);
  const reply = messages.find((message) => isEchoOf(message, event));
  if (reply) {
    await recordDeliveryStatus(
      context,
      { conversationId, messageId: reply.id },
      { deliveryStatus: 'sent', externalId },
    );
  }
}

function renameContact(context, contactId, { previousName, name }) {
  return commitWithRetry(context.firestore, async (batch) => {
    const snapshot = await getContactRef(context.workspaceRef, contactId).get();
    if (snapshot.get('name') === previousName) {
      await saveContact(context, batch, snapshot, { name });
    }
  });
}

/** Stores a `messengerMessage` event. Its webhook names no one, so the profile is fetched until a name is known. */
export async function storeMessengerMessage(context, event) {
  const { conversation } = await findConversationByKeys(context, event.customer.externalIds);
  if (conversation && event.direction === 'out') {
    await confirmEchoedReply(context, conversation.id, event);
  }

  const fallbackName = getFallbackName(event);
  const needsName = !conversation?.contactId || conversation.contactName === fallbackName;
  const name = needsName ? (event.customer.name ?? (await fetchProfileName(context, event))) : null;
  if (name && conversation?.contactId) {
    await renameContact(context, conversation.contactId, { previousName: fallbackName, name });
  }
  return storeChannelMessage(context, { ...event, customer: { ...event.customer, name: name ?? fallbackName } });
}
