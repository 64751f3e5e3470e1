import { summarizeMessage } from '@dostika/domain/messages';

import { getDocument } from '../database/documents.js';
import { getConversationRef, getMessageRef, getUserRef } from '../database/references.js';
import { translateText } from '../i18n/translateText.js';
import { listQueueRecipients } from './listQueueRecipients.js';
import { notifyUsers, notifyUsersById } from './notifyUsers.js';
import { NOTIFICATION_TEXTS } from './texts.js';

function createConversationNotification(kind, conversation, { actor, preview }) {
  return {
    kind,
    recordId: conversation.id,
    route: { name: 'Conversation', params: { conversationId: conversation.id } },
    actorId: actor?.id,
    preview,
    createText(language) {
      const name = conversation.contactName || translateText(NOTIFICATION_TEXTS, language, 'unnamedCustomer');
      return {
        title:
          kind === 'newConversation'
            ? translateText(NOTIFICATION_TEXTS, language, 'newConversationTitle', { name })
            : name,
        body: translateText(NOTIFICATION_TEXTS, language, kind, { actor: actor?.name }),
      };
    },
  };
}

export async function notifyOfMessage(context, { conversationId, messageId, direction, hasOpenedConversation }) {
  if (direction !== 'in') {
    return;
  }
  const { workspaceRef } = context;
  const [conversation, message] = await Promise.all([
    getDocument(getConversationRef(workspaceRef, conversationId)),
    getDocument(getMessageRef(workspaceRef, conversationId, messageId)),
  ]);
  // With nothing unread, the assignee has the conversation open.
  if (message.type === 'event' || conversation.unread === 0) {
    return;
  }

  const content = { preview: summarizeMessage(message).body };
  if (conversation.status === 'assigned') {
    await notifyUsersById(
      context,
      [conversation.assigneeId],
      createConversationNotification('newMessage', conversation, content),
    );
  } else if (conversation.status === 'unassigned' && hasOpenedConversation) {
    await notifyUsers(
      context,
      await listQueueRecipients(workspaceRef, conversationId),
      createConversationNotification('newConversation', conversation, content),
    );
  }
}

export async function notifyOfFailedReply(context, { conversationId, sentById, hasReopened }) {
  const conversation = await getDocument(getConversationRef(context.workspaceRef, conversationId));
  await notifyUsersById(context, [sentById], createConversationNotification('failedReply', conversation, {}));
  if (hasReopened) {
    const notification = createConversationNotification('newConversation', conversation, { actor: { id: sentById } });
    await notifyUsers(context, await listQueueRecipients(context.workspaceRef, conversationId), notification);
  }
}

export async function notifyOfTransfer(context, { conversationId, actorId, assigneeId }) {
  const [conversation, actor] = await Promise.all([
    getDocument(getConversationRef(context.workspaceRef, conversationId)),
    getDocument(getUserRef(context.workspaceRef, actorId)),
  ]);
  if (conversation.assigneeId === assigneeId) {
    await notifyUsersById(context, [assigneeId], createConversationNotification('transfer', conversation, { actor }));
  }
}
