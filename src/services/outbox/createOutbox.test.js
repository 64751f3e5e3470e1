import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { createRandom } from '../../../dev/seed/createRandom';
import { RequestError } from '../RequestError';
import { createRecordStorage } from '../storage/userStorage';
import { createOutbox } from './createOutbox';

beforeEach(() => jest.useFakeTimers());

async function openOutbox(
  sendEntry,
  recordStorage = createRecordStorage(createFakeKeyValueStorage(), 'user', 'outbox'),
) {
  const outbox = await createOutbox({ recordStorage, sendEntry, onEntriesChange: jest.fn() });
  outbox.setOnline(true);
  return outbox;
}

// Queues a1 and a2 in one queue and b1 in another. Only a1 fails.
async function runWithFailingEntry(reason) {
  const attemptedIds = [];
  const outbox = await openOutbox(async ({ id }) => {
    attemptedIds.push(id);
    if (id === 'a1') {
      throw new RequestError(reason);
    }
  });
  for (const id of ['a1', 'a2', 'b1']) {
    await outbox.addEntry({ id, queueKey: id[0] });
  }
  await jest.runAllTimersAsync();
  return attemptedIds.sort();
}

test('an entry that fails 3 times blocks its own queue only', async () => {
  expect(await runWithFailingEntry('unreachable')).toEqual(['a1', 'a1', 'a1', 'b1']);
});

test('a refused entry is tried once and blocks nothing', async () => {
  expect(await runWithFailingEntry('not-assignee')).toEqual(['a1', 'a2', 'b1']);
});

test('a failure during which the connection dropped is not an attempt', async () => {
  const outbox = await openOutbox(async () => {
    outbox.setOnline(false);
    throw new RequestError('unreachable');
  });

  await outbox.addEntry({ id: 'a1', queueKey: 'a' });
  await jest.runAllTimersAsync();

  expect(outbox.getEntries()).toMatchObject([{ status: 'pending', attemptCount: 0 }]);
});

describe('under random failures, kills and reconnects', () => {
  const STEP_COUNT = 400;
  const QUEUE_KEYS = ['a', 'b', 'c'];

  function createSimulation(random) {
    const storage = createRecordStorage(createFakeKeyValueStorage(), 'user', 'outbox');
    // Like the server, it ignores an id that it has accepted.
    const acceptedIds = new Set();
    let currentProcess;

    const waitRandomly = () => new Promise((resolve) => setTimeout(resolve, random.getInteger(300)));
    function failRandomly() {
      if (random.getFraction() < 0.25) {
        throw new RequestError('unreachable');
      }
    }

    function startProcess() {
      const process = {};
      currentProcess = process;
      // A killed process completes nothing more, although a request that it has sent can still arrive.
      const guardCall = (call) => (value) => (currentProcess === process ? call(value) : new Promise(() => {}));
      async function sendEntry({ id }) {
        await waitRandomly();
        failRandomly();
        acceptedIds.add(id);
        await waitRandomly();
        failRandomly();
      }
      return openOutbox(guardCall(sendEntry), {
        ...storage,
        writeRecord: guardCall(storage.writeRecord),
        removeRecord: guardCall(storage.removeRecord),
      });
    }

    return { startProcess, acceptedIds };
  }

  function retryFailedEntries(outbox) {
    return Promise.all(
      outbox
        .getEntries()
        .filter(({ status }) => status !== 'pending')
        .map(({ id }) => outbox.retryEntry(id)),
    );
  }

  test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])('seed %i delivers every entry once, in order', async (seed) => {
    const random = createRandom(seed);
    const { startProcess, acceptedIds } = createSimulation(random);
    const queuedIds = [];
    let outbox = await startProcess();

    async function addEntry() {
      const queueKey = random.pickElement(QUEUE_KEYS);
      queuedIds.push(queueKey + queuedIds.length);
      await outbox.addEntry({ id: queuedIds.at(-1), queueKey });
    }
    async function restartProcess() {
      outbox = await startProcess();
    }
    const steps = [
      addEntry,
      addEntry,
      restartProcess,
      () => outbox.setOnline(random.getFraction() < 0.6),
      () => retryFailedEntries(outbox),
    ];
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await random.pickElement(steps)();
      await jest.advanceTimersByTimeAsync(random.getInteger(600));
    }
    outbox.setOnline(true);
    while (outbox.getEntries().length > 0) {
      await retryFailedEntries(outbox);
      await jest.runAllTimersAsync();
    }

    const groupByQueue = (ids) => QUEUE_KEYS.map((queueKey) => ids.filter((id) => id.startsWith(queueKey)));
    expect(groupByQueue([...acceptedIds])).toEqual(groupByQueue(queuedIds));
  });
});
