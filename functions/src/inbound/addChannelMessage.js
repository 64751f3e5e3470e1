import { normalizeMime } from '@dostika/domain/attachments';
import {
  createConversation,
  getInboundUpdate,
  getLastMessageUpdate,
  getReplyUpdate,
  getThreadTime,
} from '@dostika/domain/conversationUpdates';
import { encodeFields } from '@dostika/domain/documentCodec';
import { createMessage, summarizeMessage } from '@dostika/domain/messages';

import { decodeSnapshot } from '../database/documents.js';
import { addJob } from '../jobs/addJob.js';
import { countCustomerMessage, countFirstResponse } from '../teamOverview/conversationCounters.js';
import { saveConversation } from './conversationLookup.js';
import { findMessageByExternalId } from './findMessageByExternalId.js';
import { linkContact } from './linkContact.js';
import { isBeforeNumberChange, recordCustomerNumber } from './numberChanges.js';

const MAX_GROUP_TITLE_NAMES = 8;

// Message webhooks carry no group subject, so a group is titled with its participants.
function getGroupFields(conversation, { groupId, customer }) {
  const names = [...conversation.participantNames, customer.name].filter(Boolean);
  const participantNames = [...new Set(names)].slice(0, MAX_GROUP_TITLE_NAMES);
  return { isGroup: true, recipientAddress: groupId, participantNames, contactName: participantNames.join(', ') };
}

async function getCustomerFields(context, batch, lookup, { channelType, customer, at }) {
  const { conversation } = lookup;
  if (!customer || isBeforeNumberChange(conversation, { at, customer })) {
    return {};
  }
  const link = await linkContact(context, batch, { channelType, customer, contactId: conversation?.contactId });
  // A delayed message must not restore an address that the customer has left.
  const isLatestAddress = at >= (conversation?.addressConfirmedAt ?? 0);
  const canChangeNumber = isLatestAddress || Boolean(customer.formerWaId);
  return {
    ...link,
    ...(isLatestAddress && { recipientAddress: customer.address, addressConfirmedAt: at }),
    ...(canChangeNumber && recordCustomerNumber(context, batch, { lookup, customer, contactId: link.contactId, at })),
  };
}

async function findQuotedMessage(context, conversationId, quotedExternalId) {
  const snapshot = quotedExternalId && (await findMessageByExternalId(context, conversationId, quotedExternalId));
  return snapshot ? summarizeMessage(decodeSnapshot(snapshot)) : null;
}

// A channel that receives the bytes with the message stores them first, and passes the `id` and `status` itself.
function completeAttachments(messageId, attachments = []) {
  return attachments.map((attachment, index) => ({
    id: `${messageId}-${index}`,
    size: null,
    status: 'downloading',
    ...attachment,
    mime: normalizeMime(attachment.mime),
  }));
}

function getThreadUpdate(conversation, message) {
  // A provider notice, such as a changed number, neither opens the reply window nor awaits an answer.
  if (message.type === 'event') {
    return conversation.lastMessage ? {} : getLastMessageUpdate(conversation, message);
  }
  return message.direction === 'in' ? getInboundUpdate(conversation, message) : getReplyUpdate(conversation, message);
}

function countMessage(batch, workspaceRef, conversation, message) {
  if (message.type === 'event') {
    return {};
  }
  return message.direction === 'in'
    ? countCustomerMessage(batch, workspaceRef, conversation, message)
    : countFirstResponse(batch, workspaceRef, conversation, message);
}

/** Adds a new message, with its contact and conversation changes, to `batch`. Returns the message's id. */
export async function addChannelMessage(context, batch, { lookup, event }) {
  const { conversationRef } = lookup;
  const { channelType, direction, externalId, customer, groupId } = event;
  const conversation = lookup.conversation ?? createConversation({ channelId: context.channelId, channelType });

  const [participantFields, quotedMessage] = await Promise.all([
    groupId ? getGroupFields(conversation, event) : getCustomerFields(context, batch, lookup, event),
    findQuotedMessage(context, conversationRef.id, event.quotedExternalId),
  ]);
  const messageRef = conversationRef.collection('messages').doc();
  const message = createMessage({
    ...event.content,
    attachments: completeAttachments(messageRef.id, event.content.attachments),
    conversationId: conversationRef.id,
    direction,
    externalId,
    quotedMessage,
    deliveryStatus: direction === 'in' ? 'delivered' : 'sent',
    senderName: groupId && direction === 'in' ? (customer.name ?? customer.phones[0] ?? '') : null,
    editedAt: event.change?.kind === 'edit' ? event.at : null,
    at: getThreadTime(conversation, event.at),
  });
  const update = {
    ...event.conversationFields,
    ...participantFields,
    ...getThreadUpdate(conversation, { ...message, id: messageRef.id }),
    ...countMessage(batch, context.workspaceRef, conversation, message),
  };

  batch.create(messageRef, encodeFields(message));
  saveConversation(batch, lookup, lookup.conversation ? update : { ...conversation, ...update });
  addJob(batch, context, 'messageStored', {
    conversationId: conversationRef.id,
    messageId: messageRef.id,
    direction,
    hasOpenedConversation: update.status === 'unassigned',
  });
  if (message.attachments.some(({ status }) => status === 'downloading')) {
    addJob(batch, context, 'attachmentsAwaited', { conversationId: conversationRef.id, messageId: messageRef.id });
  }
  return messageRef.id;
}
