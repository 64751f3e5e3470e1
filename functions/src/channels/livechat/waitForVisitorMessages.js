import { isAcceptedStatus } from '@dostika/domain/deliveryStatus';

import { createSignedAttachmentUrl } from '../../attachments/attachmentUrls.js';
import {
  createCustomerVisibleQuery,
  listCustomerVisibleMessages,
} from '../../conversations/customerVisibleMessages.js';
import { decodeSnapshot, getDocument } from '../../database/documents.js';
import { createLookupId, getUserRef } from '../../database/references.js';
import { findConversationByKeys } from '../../inbound/conversationLookup.js';

const POLL_TIMEOUT_MS = 25000;
const WATCHED_MESSAGE_COUNT = 5;
const HISTORY_LENGTH = 100;
// Half the lifetime of a signed file URL.
const URL_RENEWAL_MS = 30 * 60 * 1000;

function filterAccepted(messages) {
  return messages.filter(({ deliveryStatus }) => isAcceptedStatus(deliveryStatus));
}

function computeVersion(newestMessages, now) {
  const ids = filterAccepted(newestMessages.slice(0, WATCHED_MESSAGE_COUNT)).map(({ id }) => id);
  return createLookupId(Math.floor(now / URL_RENEWAL_MS), ...ids);
}

// Resolves with whether the version changed before the timeout or the abort.
function waitForChange({ workspaceRef, getNow }, conversationId, { version, signal }) {
  let unsubscribe;
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(resolve, POLL_TIMEOUT_MS, false);
    signal.addEventListener('abort', () => resolve(false));
    unsubscribe = createCustomerVisibleQuery(workspaceRef, conversationId, WATCHED_MESSAGE_COUNT).onSnapshot(
      ({ docs }) => {
        if (computeVersion(docs.map(decodeSnapshot), getNow()) !== version) {
          resolve(true);
        }
      },
      reject,
    );
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}

async function loadFirstNames(workspaceRef, messages) {
  const userIds = [...new Set(messages.map(({ sentById }) => sentById))].filter(Boolean);
  const users = await Promise.all(userIds.map((userId) => getDocument(getUserRef(workspaceRef, userId))));
  return new Map(users.filter(Boolean).map(({ id, name }) => [id, name.split(' ')[0]]));
}

// Lists each field, so that nothing which is added to a message later reaches a visitor.
function describeMessage(context, message, firstNamesById) {
  const isOwn = message.direction === 'in';
  return {
    id: isOwn ? message.externalId.split(':')[1] : message.id,
    isOwn,
    isAutomatic: Boolean(message.automaticKind),
    isRead: message.deliveryStatus === 'read',
    authorName: firstNamesById.get(message.sentById) ?? null,
    body: message.body,
    at: message.at,
    files: message.attachments.map(({ id, name, mime }) => ({
      name,
      mime,
      url: createSignedAttachmentUrl(context, id),
    })),
  };
}

/** The long poll. Returns `{ version, messages }` once the thread differs from `version`, or else `{ version }`. */
export async function waitForVisitorMessages(context, visitor, { version, signal }) {
  const { conversation } = await findConversationByKeys(context, [visitor.id]);
  if (!conversation) {
    return { version: null, messages: [] };
  }
  if (version && !(await waitForChange(context, conversation.id, { version, signal }))) {
    return { version };
  }
  const messages = await listCustomerVisibleMessages(context.workspaceRef, conversation.id, HISTORY_LENGTH);
  const firstNamesById = await loadFirstNames(context.workspaceRef, messages);
  return {
    version: computeVersion(messages, context.getNow()),
    messages: filterAccepted(messages)
      .reverse()
      .map((message) => describeMessage(context, message, firstNamesById)),
  };
}
