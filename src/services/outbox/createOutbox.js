import { reportError } from '../reportError';

const FORMAT_VERSION = 1;
const RETRY_DELAYS_MS = [1000, 4000];
const MAX_ATTEMPTS = 3;
const INITIAL_STATE = { status: 'pending', attemptCount: 0, failure: null };

function getFailedState(entry, { reason, details, isRetryable }) {
  const attemptCount = entry.attemptCount + 1;
  const failure = { reason, details };
  if (!isRetryable) {
    return { status: 'refused', attemptCount, failure };
  }
  return { status: attemptCount < MAX_ATTEMPTS ? 'pending' : 'exhausted', attemptCount, failure };
}

/**
 * Stores what the user typed and sends it, in order within each `queueKey`. An entry's `id` is its idempotency key,
 * so sending it again after a crash or a lost response is safe. Its `status` is one of:
 * - `pending`: waiting, being sent, or between attempts.
 * - `exhausted`: failed 3 times. Later entries of its queue wait behind it.
 * - `refused`: failed permanently. Later entries pass it.
 *
 * `sendEntry(entry)` rejects with a RequestError. The outbox starts paused; call `setOnline(true)`.
 */
export async function createOutbox({ recordStorage, sendEntry, onEntriesChange, retryDelaysMs = RETRY_DELAYS_MS }) {
  let entries = (await recordStorage.readRecords()).sort((first, second) => first.sequence - second.sequence);
  let lastSequence = entries.at(-1)?.sequence ?? 0;
  let isOnline = false;
  let disconnectCount = 0;
  const sendingQueueKeys = new Set();
  const retryTimersByEntryId = new Map();

  function setEntries(nextEntries) {
    entries = nextEntries;
    onEntriesChange(entries);
  }

  async function updateEntry(id, state) {
    const entry = entries.find((candidate) => candidate.id === id);
    if (entry) {
      const updatedEntry = { ...entry, ...state };
      setEntries(entries.map((candidate) => (candidate === entry ? updatedEntry : candidate)));
      await recordStorage.writeRecord(updatedEntry);
    }
  }

  async function removeEntry(id) {
    setEntries(entries.filter((entry) => entry.id !== id));
    await recordStorage.removeRecord(id);
    flushQueues();
  }

  function scheduleRetry(entry) {
    const timer = setTimeout(() => {
      retryTimersByEntryId.delete(entry.id);
      flushQueues();
    }, retryDelaysMs[entry.attemptCount]);
    retryTimersByEntryId.set(entry.id, timer);
  }

  async function attemptEntry(entry) {
    const initialDisconnectCount = disconnectCount;
    try {
      await sendEntry(entry);
    } catch (error) {
      // A failure during which the connection dropped is not an attempt.
      if (disconnectCount === initialDisconnectCount) {
        const state = getFailedState(entry, error);
        if (state.status === 'pending') {
          scheduleRetry(entry);
        }
        await updateEntry(entry.id, state);
      }
      return;
    }
    await removeEntry(entry.id);
  }

  async function flushQueue(queueKey) {
    const entry = entries.find((candidate) => candidate.queueKey === queueKey && candidate.status !== 'refused');
    const isDue = entry?.status === 'pending' && !retryTimersByEntryId.has(entry.id);
    if (isOnline && isDue && !sendingQueueKeys.has(queueKey)) {
      sendingQueueKeys.add(queueKey);
      await attemptEntry(entry).catch(reportError);
      sendingQueueKeys.delete(queueKey);
      flushQueue(queueKey);
    }
  }

  function flushQueues() {
    new Set(entries.map(({ queueKey }) => queueKey)).forEach((queueKey) => flushQueue(queueKey));
  }

  return {
    getEntries: () => entries,

    /** `fields` holds `id`, `queueKey` and whatever `sendEntry` needs. Resolves once the entry is stored. */
    async addEntry(fields) {
      lastSequence += 1;
      const entry = { ...fields, ...INITIAL_STATE, formatVersion: FORMAT_VERSION, sequence: lastSequence };
      await recordStorage.writeRecord(entry);
      setEntries([...entries, entry]);
      flushQueues();
    },

    async retryEntry(id) {
      await updateEntry(id, INITIAL_STATE);
      flushQueues();
    },

    removeEntry,

    /** `true` sends at once, also entries that were between attempts; `false` pauses. */
    setOnline(value) {
      isOnline = value;
      disconnectCount += value ? 0 : 1;
      retryTimersByEntryId.forEach((timer) => clearTimeout(timer));
      retryTimersByEntryId.clear();
      flushQueues();
    },
  };
}
