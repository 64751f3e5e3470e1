import { summarizeMessage } from '@dostika/domain/messages';

import { getDocument } from '../database/documents.js';
import { getMessageRef, getUserRef } from '../database/references.js';
import { translateText } from '../i18n/translateText.js';
import { notifyUsersById } from '../notifications/notifyUsers.js';
import { CONVERSATION_TEXTS } from './texts.js';

export async function notifyOfMentions(context, { conversationId, messageId, direction }) {
  if (direction !== 'internal') {
    return;
  }
  const note = await getDocument(getMessageRef(context.workspaceRef, conversationId, messageId));
  const userIds = note.mentions?.map(({ userId }) => userId) ?? [];
  if (userIds.length === 0) {
    return;
  }
  const author = await getDocument(getUserRef(context.workspaceRef, note.sentById));
  await notifyUsersById(context, userIds, {
    kind: 'mention',
    recordId: messageId,
    route: { name: 'Conversation', params: { conversationId, messageId } },
    actorId: author.id,
    preview: summarizeMessage(note).body,
    createText: (language) => ({
      title: translateText(CONVERSATION_TEXTS, language, 'mentionTitle', { actor: author.name }),
      body: translateText(CONVERSATION_TEXTS, language, 'mentionBody'),
    }),
  });
}
