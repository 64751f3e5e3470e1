import { createAttachmentReference, getMessageType } from '@dostika/domain/attachments';
import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { findMentions } from '@dostika/domain/mentions';
import { splitIntoMessages } from '@dostika/domain/messageLimits';
import { createMessage, getMessagesPath, summarizeMessage } from '@dostika/domain/messages';
import { createTemplateContent } from '@dostika/domain/templateValues';

import { runOperation } from '../operations/runOperation';
import { importDraftFiles } from '../outbox/entryUploads';
import { enqueueOperation, retryOutboxEntry } from '../outbox/outboxThunks';
import { selectUserId } from '../session/sessionSlice';
import { selectActiveUsers } from '../workspace/workspaceSelectors';

function enqueueMessage(operationName, input, { quotedMessage, ...fields }) {
  return (dispatch, getState, { generateId }) => {
    const { conversationId, attachments } = fields;
    const document = createMessage({
      id: generateId(),
      type: getMessageType(attachments),
      quotedMessage: quotedMessage ? summarizeMessage(quotedMessage) : null,
      sentById: selectUserId(getState()),
      at: Date.now(),
      ...fields,
    });
    return dispatch(
      enqueueOperation({
        operationName,
        input: {
          ...input,
          conversationId,
          messageId: document.id,
          attachments: attachments.map(createAttachmentReference),
          quotedMessageId: quotedMessage?.id,
        },
        collectionPath: getMessagesPath(conversationId),
        document,
      }),
    );
  };
}

/** Queues a draft as the one or more messages that the channel needs. `files` are draft files. */
export function sendReply({ id: conversationId, channelType }, { body, files, quotedMessage }) {
  return async (dispatch) => {
    const attachments = await dispatch(importDraftFiles(files));
    const contents = splitIntoMessages(getChannelPolicy(channelType), { body, attachments });
    for (const [index, content] of contents.entries()) {
      const fields = {
        ...content,
        conversationId,
        direction: 'out',
        quotedMessage: index === 0 ? quotedMessage : null,
      };
      await dispatch(enqueueMessage('sendMessage', { body: content.body }, fields));
    }
  };
}

/** `email` is `{ to, cc, subject, html }`, so the recipients are fixed when the message is queued. */
export function sendEmail(conversationId, { body, files, email }) {
  return async (dispatch) => {
    const attachments = await dispatch(importDraftFiles(files));
    await dispatch(
      enqueueMessage('sendMessage', { body, email }, { conversationId, direction: 'out', body, attachments, email }),
    );
  };
}

export function sendNote({ id: conversationId }, { body, files, quotedMessage }) {
  return async (dispatch, getState) => {
    const attachments = await dispatch(importDraftFiles(files));
    const mentions = findMentions(body, selectActiveUsers(getState()));
    const input = { body, mentionedUserIds: mentions.map(({ userId }) => userId) };
    const fields = { conversationId, direction: 'internal', body, attachments, mentions, quotedMessage };
    await dispatch(enqueueMessage('addConversationNote', input, fields));
  };
}

export function sendTemplate(conversationId, { template, language, values, files }) {
  return async (dispatch) => {
    const attachments = await dispatch(importDraftFiles(files));
    const input = { template: { templateId: template.id, languageCode: language.code, values } };
    const content = createTemplateContent(template, language, values);
    await dispatch(enqueueMessage('sendMessage', input, { ...content, conversationId, direction: 'out', attachments }));
  };
}

/** Retries a failed message, which is either still in the outbox or stored on the server. */
export function retryMessage({ id, conversationId, attemptCount, isInOutbox }) {
  return isInOutbox
    ? retryOutboxEntry(id)
    : runOperation('retryMessage', { messageId: id, conversationId, attemptCount });
}

export function retryAttachmentDownload({ id, conversationId }) {
  return runOperation('retryAttachmentDownload', { messageId: id, conversationId });
}
