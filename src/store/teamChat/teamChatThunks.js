import { createAttachmentReference, getMessageType } from '@dostika/domain/attachments';
import { findMentions } from '@dostika/domain/mentions';
import { createTeamMessage, getTeamMessagesPath, summarizeTeamMessage } from '@dostika/domain/teamChat';

import { selectStoredCollection } from '../documents/documentSelectors';
import { documentsRemoved } from '../documents/documentsSlice';
import { runOperation } from '../operations/runOperation';
import { importDraftFiles } from '../outbox/entryUploads';
import { enqueueOperation, waitUntilQueueEmpty } from '../outbox/outboxThunks';
import { selectUserId } from '../session/sessionSlice';
import { selectActiveUsers } from '../workspace/workspaceSelectors';
import { selectDirectThread } from './teamChatSelectors';

// The confirmation dialog blocks the app meanwhile, and an upload can take minutes.
const LEAVE_TIMEOUT_MS = 15000;

/** Resolves to the id of the thread with a teammate. Only the first one needs a connection. */
export function openDirectThread(userId) {
  return async (dispatch, getState) =>
    selectDirectThread(getState(), userId)?.id ??
    (await dispatch(runOperation('openDirectThread', { userId }))).threadId;
}

export function createTeamGroup(requestId, { name, teammateIds }) {
  return runOperation('createTeamGroup', { requestId, name, teammateIds });
}

/** Sends how `values` differ from `initialValues`. Both are `{ name, teammateIds }`. */
export function updateTeamGroup(threadId, initialValues, values) {
  return runOperation('updateTeamGroup', {
    threadId,
    name: values.name === initialValues.name ? undefined : values.name,
    addedIds: values.teammateIds.filter((id) => !initialValues.teammateIds.includes(id)),
    removedIds: initialValues.teammateIds.filter((id) => !values.teammateIds.includes(id)),
  });
}

/** Removes a thread and its messages from the store and the cache. */
export function evictTeamThread(threadId) {
  return (dispatch, getState) => {
    const collectionPath = getTeamMessagesPath(threadId);
    dispatch(
      documentsRemoved({ collectionPath, ids: Object.keys(selectStoredCollection(getState(), collectionPath)) }),
    );
    dispatch(documentsRemoved({ collectionPath: 'teamThreads', ids: [threadId] }));
  };
}

export function leaveTeamGroup(threadId) {
  return async (dispatch) => {
    await dispatch(waitUntilQueueEmpty(getTeamMessagesPath(threadId), { timeoutMs: LEAVE_TIMEOUT_MS }));
    await dispatch(runOperation('leaveTeamGroup', { threadId }));
    dispatch(evictTeamThread(threadId));
  };
}

export function markTeamThreadRead(threadId, lastMessageId) {
  return runOperation('markTeamThreadRead', { threadId, lastMessageId });
}

export function muteTeamThread(threadId, isMuted) {
  return runOperation('muteTeamThread', { threadId, isMuted });
}

/** Queues a message. `files` are draft files. */
export function sendTeamMessage({ id: threadId, memberIds }, { body, files, quotedMessage }) {
  return async (dispatch, getState, { generateId }) => {
    const attachments = await dispatch(importDraftFiles(files));
    const members = selectActiveUsers(getState()).filter(({ id }) => memberIds.includes(id));
    const document = createTeamMessage({
      id: generateId(),
      threadId,
      authorId: selectUserId(getState()),
      type: getMessageType(attachments),
      body,
      attachments,
      mentions: findMentions(body, members),
      quotedMessage: quotedMessage && summarizeTeamMessage(quotedMessage),
      at: Date.now(),
    });
    const input = {
      threadId,
      messageId: document.id,
      body,
      attachments: attachments.map(createAttachmentReference),
      mentionedUserIds: document.mentions.map(({ userId }) => userId),
      quotedMessageId: quotedMessage?.id,
    };
    const collectionPath = getTeamMessagesPath(threadId);
    await dispatch(enqueueOperation({ operationName: 'sendTeamMessage', input, collectionPath, document }));
  };
}
