import { getMemberState, summarizeTeamMessage } from '@dostika/domain/teamChat';

import { getDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { translateText } from '../i18n/translateText.js';
import { notifyUsersById } from '../notifications/notifyUsers.js';
import { getTeamMessageRef, getTeamThreadRef } from './teamThreads.js';
import { TEAM_CHAT_TEXTS } from './texts.js';

export async function notifyOfTeamMessage(context, { threadId, messageId }) {
  const { workspaceRef } = context;
  const [thread, message] = await Promise.all([
    getDocument(getTeamThreadRef(workspaceRef, threadId)),
    getDocument(getTeamMessageRef(workspaceRef, threadId, messageId)),
  ]);
  const author = await getDocument(getUserRef(workspaceRef, message.authorId));
  const isGroup = thread.kind === 'group';
  const { body } = summarizeTeamMessage(message);

  function createNotification(kind) {
    return {
      kind,
      recordId: threadId,
      route: { name: 'TeamThread', params: { threadId } },
      actorId: author.id,
      preview: isGroup && body ? `${author.name}: ${body}` : body,
      createText: (language) => ({
        title: isGroup ? thread.name : author.name,
        body: translateText(TEAM_CHAT_TEXTS, language, kind, { actor: author.name }),
      }),
    };
  }

  // A member with nothing unread has the thread open.
  const unreadIds = thread.memberIds.filter((id) => getMemberState(thread, id).unreadCount > 0);
  const mentionedIds = unreadIds.filter((id) => message.mentions.some(({ userId }) => userId === id));
  const unmutedIds = unreadIds.filter((id) => !getMemberState(thread, id).isMuted);

  // The gateway sends a user one push per job, so a mention goes first.
  await notifyUsersById(context, mentionedIds, createNotification('mention'));
  await notifyUsersById(context, unmutedIds, createNotification('teamMessage'));
}
