import { runOperation } from '../operations/runOperation';

// Each thunk returns `{ text }`.

export function suggestReply({ conversationId }) {
  return runOperation('suggestReply', { conversationId });
}

export function translateMessage({ conversationId, messageId, language }) {
  return runOperation('translateMessage', { conversationId, messageId, language });
}

/** A null `language` stands for the customer's. */
export function translateDraft({ conversationId, text, isHtml, language }) {
  return runOperation('translateDraft', { conversationId, text, isHtml, language });
}
