import { runOperation } from '../operations/runOperation';

/** `input` is `{ requestId, channelId, contactId?, to, subject }`. Returns `{ conversationId }`. */
export function startEmailConversation(input) {
  return runOperation('startEmailConversation', input);
}

/** Returns `{ html, hasRemoteImages, hasQuotes }`. */
export function fetchEmailHtml({ conversationId, messageId }) {
  return runOperation('getEmailHtml', { conversationId, messageId });
}
