import { getToken, postRequest, sendEntry } from './chatClient.js';

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30000;

// crypto.randomUUID is missing on pages without HTTPS.
function generateId() {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/**
 * The state of one visitor's chat. `onChange` runs after each change of `state`. `pollMessages` loads the messages,
 * and then waits for more while `shouldKeepPolling` returns true.
 */
export function createChat({ getProfile, shouldKeepPolling, onChange }) {
  const state = { messages: [], unsentEntries: [], isConnected: true };
  let isPolling = false;
  let sendQueue = Promise.resolve();
  let lastReceiptKey = null;

  function updateState(changes) {
    Object.assign(state, changes);
    state.unsentEntries = state.unsentEntries.filter((entry) => !state.messages.some(({ id }) => id === entry.id));
    onChange();
  }

  // A null version means that the visitor has not written yet.
  async function pollMessages() {
    if (isPolling) {
      return;
    }
    isPolling = true;
    let version;
    let backoffMs = FIRST_BACKOFF_MS;
    while (getToken() && version !== null && (version === undefined || shouldKeepPolling())) {
      try {
        const update = await postRequest('updates', { version });
        version = update.version;
        backoffMs = FIRST_BACKOFF_MS;
        updateState({ messages: update.messages ?? state.messages, isConnected: true });
      } catch (error) {
        updateState({ isConnected: error.status === 401 });
        await new Promise((resolve) => setTimeout(resolve, backoffMs));
        backoffMs = Math.min(MAX_BACKOFF_MS, backoffMs * 2);
      }
    }
    isPolling = false;
  }

  // The server stores an id once, so repeating a send is safe.
  function queueEntry(entry) {
    entry.failure = null;
    updateState({});
    sendQueue = sendQueue.then(async () => {
      try {
        await sendEntry(entry, getProfile());
        pollMessages();
      } catch (error) {
        entry.failure = error.status === 429 ? 'tooFast' : 'notSent';
        updateState({});
      }
    });
  }

  return {
    state,
    pollMessages,
    retryEntry: queueEntry,

    /** `content` is `{ body }` or `{ file }`. */
    sendContent(content) {
      const entry = { ...content, id: generateId(), at: Date.now() };
      state.unsentEntries.push(entry);
      queueEntry(entry);
    },

    reportReceipt(deliveryStatus) {
      const reply = state.messages.findLast(({ isOwn, isRead }) => !isOwn && !isRead);
      const receiptKey = `${deliveryStatus} ${reply?.id}`;
      if (reply && receiptKey !== lastReceiptKey) {
        lastReceiptKey = receiptKey;
        postRequest('receipts', { deliveryStatus, watermarkAt: reply.at }).catch(() => {
          lastReceiptKey = null;
        });
      }
      if (deliveryStatus === 'read') {
        state.messages = state.messages.map((message) => ({ ...message, isRead: true }));
      }
    },
  };
}
