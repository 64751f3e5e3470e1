import { randomUUID } from 'node:crypto';

import { createRandom } from '../../../dev/seed/createRandom.js';
import { createCustomerMessageValue, createWhatsappWebhook } from '../../../dev/servers/meta/whatsappPayloads.js';
import { addTestChannel } from '../../../tests/support/addTestChannel.js';
import { countDocumentReads } from '../../../tests/support/countDocumentReads.js';
import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { createWaId } from '../../../tests/support/createTestWorkspace.js';
import { recountStatistics } from '../../../tests/support/recountStatistics.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { incrementCounters } from './counters.js';

const backend = setUpBackend();
const MINUTE_MS = 60000;
const NOW = Date.parse('2027-01-08T18:00+03:00');

function setTime(time) {
  jest.spyOn(backend.services, 'getNow').mockReturnValue(time);
}

function getStatistics({ runOperationAs, supervisor }, dayCount = 7) {
  return runOperationAs(supervisor, 'getTeamStatistics', { dayCount });
}

async function deliverTwice({ channel }, message) {
  const webhook = createWhatsappWebhook(channel, [
    createCustomerMessageValue({ name: 'Elif', body: 'Hi', ...message }),
  ]);
  await Promise.all([backend.fakeMeta.deliverWebhook(webhook), backend.fakeMeta.deliverWebhook(webhook)]);
}

async function runJobsTwice({ workspaceRef, runPendingJobs }) {
  const { docs } = await workspaceRef.firestore.collection('jobs').where('workspaceId', '==', workspaceRef.id).get();
  await runPendingJobs();
  await Promise.all(docs.map((job) => job.ref.set(job.data())));
  await runPendingJobs();
}

async function createHistory(workspace) {
  const { agent, workspaceRef, runOperationAs, listDocuments } = workspace;
  const random = createRandom(1);
  const waId = createWaId();
  await workspaceRef.collection('outcomeCodes').doc('sale').set({ label: 'Sale' });

  // The second and third times are on either side of the 7-day period's first midnight.
  for (const [index, hoursAgo] of [800, 163, 161, 50, 17, 2].entries()) {
    const at = NOW - hoursAgo * 60 * MINUTE_MS;
    setTime(at + (2 + random.getInteger(30)) * MINUTE_MS);
    await deliverTwice(workspace, { waId, at });
    await deliverTwice(workspace, { waId, at: at + MINUTE_MS });
    const [{ id: conversationId }] = await listDocuments('conversations');
    const runAsAgent = (name, input) => runOperationAs(agent, name, { conversationId, ...input });
    await runAsAgent('takeOverConversation');
    const reply = { messageId: randomUUID(), body: 'Hello' };
    await runAsAgent('sendMessage', reply);
    await runAsAgent('sendMessage', reply);
    setTime(at + 40 * MINUTE_MS);
    const tag = ['Delivery', 'Refund', ''][index % 3];
    await runAsAgent('closeConversation', { tag });
    await runAsAgent('closeConversation', { tag });
    await workspaceRef.collection('calls').add({ status: 'missed', startedAt: new Date(at) });
    await workspaceRef.collection('calls').add({ status: 'ended', outcomeCodeId: 'sale', startedAt: new Date(at) });
  }
  setTime(NOW);
  const facebook = await addTestChannel(workspace, { type: 'facebook', greeting: 'Welcome' });
  await facebook.receiveMessage({ body: 'Merhaba' });
  await runJobsTwice(workspace);
}

test('the figures equal a recount after redelivered webhooks, repeated requests and repeated jobs', async () => {
  const workspace = await backend.createWorkspace();
  await createHistory(workspace);

  for (const [dayCount, firstDate, expectedMessageCount] of [
    [1, '2027-01-08', 5],
    [7, '2027-01-02', 9],
    [30, '2026-12-10', 11],
  ]) {
    const { totals, closeTags, callOutcomes } = await getStatistics(workspace, dayCount);
    const recount = await recountStatistics(workspace, Date.parse(`${firstDate}T00:00+03:00`));

    expect(totals.messageCount).toBe(expectedMessageCount);
    expect({ totals, closeTags: new Set(closeTags), callOutcomes: new Set(callOutcomes) }).toEqual(recount);
  }
});

test('a delayed message counts in the local hour in which it was written', async () => {
  const workspace = await backend.createWorkspace();
  setTime(NOW);
  await workspace.createConversation({ at: Date.parse('2027-01-08T01:59+03:00') });

  const { intervals } = await getStatistics(workspace, 1);

  expect(intervals.filter(({ messageCount }) => messageCount > 0)).toMatchObject([{ localTime: '2027-01-08T01:00' }]);
});

test('a second reply does not change the first response time', async () => {
  setTime(NOW);
  const fixture = await createReplyFixture(backend, { at: NOW - 4 * MINUTE_MS });
  await fixture.sendReply();
  setTime(NOW + 30 * MINUTE_MS);

  await fixture.sendReply({ messageId: 'second' });

  expect((await getStatistics(fixture)).totals.firstResponseMs).toBe(4 * MINUTE_MS);
});

test.each(['__proto__', 'a.b/c`d'])('counts the close tag %s', async (tag) => {
  const fixture = await createReplyFixture(backend);

  await fixture.runOperationAs(fixture.agent, 'closeConversation', { conversationId: fixture.ids.conversationId, tag });

  expect((await getStatistics(fixture)).closeTags).toEqual([{ label: tag, count: 1 }]);
});

test('300 messages on one day add fewer than 10 document reads', async () => {
  const workspace = await backend.createWorkspace();
  const initialReadCount = await countDocumentReads(() => getStatistics(workspace));
  const batch = backend.services.firestore.batch();
  for (let index = 0; index < 300; index += 1) {
    incrementCounters(batch, workspace.workspaceRef, Date.now(), { 'messages:email': 1 });
  }
  await batch.commit();
  jest.clearAllMocks();

  expect(await countDocumentReads(() => getStatistics(workspace))).toBeLessThan(initialReadCount + 10);
});
