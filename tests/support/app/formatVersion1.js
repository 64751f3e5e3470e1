// What a phone with format version 1 has stored. Never edit these values; add a file for each later version.

export function createStoredReply({ userId, conversationId }) {
  return {
    formatVersion: 1,
    kind: 'operation',
    id: 'reply',
    queueKey: `conversations/${conversationId}/messages`,
    sequence: 1,
    status: 'pending',
    attemptCount: 0,
    failure: null,
    operationName: 'sendMessage',
    input: { conversationId, messageId: 'reply', body: 'On its way', attachments: [] },
    document: {
      id: 'reply',
      conversationId,
      direction: 'out',
      type: 'text',
      body: 'On its way',
      attachments: [],
      details: null,
      templateId: null,
      sentById: userId,
      senderName: null,
      deliveryStatus: 'delivered',
      failureReason: null,
      externalId: null,
      quotedMessage: null,
      referral: null,
      reactions: [],
      isForwarded: false,
      editedAt: null,
      at: 1799456400000,
    },
  };
}

export function createStoredTaskWrite({ userId }) {
  return {
    formatVersion: 1,
    kind: 'ownerWrite',
    id: 'write',
    queueKey: 'calendarItems/quote',
    sequence: 1,
    status: 'pending',
    attemptCount: 0,
    failure: null,
    documentKey: { collectionPath: 'calendarItems', id: 'quote' },
    isCreation: true,
    summary: 'Send the quote',
    fields: {
      kind: 'task',
      title: 'Send the quote',
      start: 1799456400000,
      ownerId: userId,
      end: null,
      done: false,
      contactId: null,
      contactName: '',
      callbackNumber: null,
      reminderMin: null,
      note: '',
    },
  };
}

export function createStoredDraft({ conversationId }) {
  return { id: `conversations/${conversationId}/messages`, text: 'Half a sentence' };
}

export function createStoredCallCheckpoint({ userId }) {
  return {
    id: 'call',
    direction: 'out',
    userId,
    contactId: null,
    contactName: '',
    number: '+905551112233',
    startedAt: 1799456400000,
    durationSec: 42,
    status: 'wrapUpPending',
    outcomeCodeId: null,
    note: '',
    isCallbackPending: false,
  };
}

export const STORED_CACHE_SQL = `
  CREATE TABLE documents (
    collection_path TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (collection_path, id)
  );
  INSERT INTO documents VALUES ('contacts', 'ece', '{"id":"ece","name":"Ece Kaya"}');
  PRAGMA user_version = 1`;
