import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { runDueJobs } from './runJob.js';

const backend = setUpBackend();
const DAY_MS = 86400000;

function runScheduleAfter(delayMs) {
  return runDueJobs({ ...backend.services, getNow: () => Date.now() + delayMs });
}

async function createPendingNotification() {
  const workspace = await backend.createWorkspace();
  await workspace.createConversation({ assignee: workspace.agent });
  return workspace;
}

test('the schedule runs a job whose trigger never fired', async () => {
  const { listPushes } = await createPendingNotification();

  await runScheduleAfter(DAY_MS);

  expect(await listPushes()).toHaveLength(1);
});

test('a failed job succeeds on a later attempt', async () => {
  const { runPendingJobs, listPushes } = await createPendingNotification();
  jest.spyOn(backend.services.gateways.push, 'send').mockRejectedValueOnce(new Error('Unavailable'));
  await expect(runPendingJobs()).rejects.toMatchObject({ errors: [{ message: 'Unavailable' }] });

  await runScheduleAfter(DAY_MS);

  expect(await listPushes()).toHaveLength(1);
});

test('a job that keeps failing stops after 8 attempts', async () => {
  await createPendingNotification();
  const sendSpy = jest.spyOn(backend.services.gateways.push, 'send').mockRejectedValue(new Error('Unavailable'));

  for (let dayCount = 1; dayCount <= 10; dayCount += 1) {
    await runScheduleAfter(dayCount * DAY_MS);
  }

  expect(sendSpy).toHaveBeenCalledTimes(8);
});

test('overlapping runs of the schedule attempt a job once', async () => {
  await createPendingNotification();
  const sendSpy = jest.spyOn(backend.services.gateways.push, 'send');

  await Promise.all([runScheduleAfter(DAY_MS), runScheduleAfter(DAY_MS)]);

  expect(sendSpy).toHaveBeenCalledTimes(1);
});
