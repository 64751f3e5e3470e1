import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test('late statuses do not move a read message backwards', async () => {
  const { sendReply, reportStatus, readReply } = await createReplyFixture(backend);
  const { document } = await sendReply();

  for (const status of ['read', 'sent', 'delivered', 'failed']) {
    await reportStatus({ id: document.externalId, status });
  }

  expect(await readReply()).toMatchObject({ deliveryStatus: 'read' });
});

test('a status that arrives before the send response is kept', async () => {
  const { sendReply, injectFault, readReply, getAcceptedMessages } = await createReplyFixture(backend);
  injectFault({ statuses: ['delivered'], shouldReportBeforeResponse: true });

  await sendReply();

  expect(await readReply()).toMatchObject({
    deliveryStatus: 'delivered',
    externalId: getAcceptedMessages()[0].externalId,
  });
});

test('a status resolves an unknown outcome', async () => {
  const { sendReply, injectFault, reportStatus, readReply, getAcceptedMessages } = await createReplyFixture(backend);
  injectFault({ shouldDropResponse: true });
  await sendReply();
  const [{ externalId, correlationId }] = getAcceptedMessages();

  await reportStatus({ id: externalId, correlationId, status: 'sent' });

  expect(await readReply()).toMatchObject({ deliveryStatus: 'sent', failureReason: null });
});

test('played counts as read in the Inbox row', async () => {
  const { sendReply, reportStatus, readConversation } = await createReplyFixture(backend);
  const { document } = await sendReply();

  await reportStatus({ id: document.externalId, status: 'played' });

  expect((await readConversation()).lastMessage.deliveryStatus).toBe('read');
});

test('a failure notifies the author of the reply', async () => {
  const { agent, sendReply, reportStatus, runPendingJobs, listPushes } = await createReplyFixture(backend);
  const { document } = await sendReply();

  await reportStatus({ id: document.externalId, status: 'failed', errorCode: 131026 });
  await runPendingJobs();

  expect((await listPushes()).filter(({ payload }) => payload.kind === 'failedReply')).toMatchObject([
    { userId: agent.id, payload: { body: 'Your reply wasn’t delivered' } },
  ]);
});

describe('a failure after Close', () => {
  async function failReplyAfterClose() {
    const fixture = await createReplyFixture(backend);
    const { slaStartedAt } = await fixture.readConversation();
    const { document } = await fixture.sendReply();
    await fixture.runOperationAs(fixture.agent, 'closeConversation', { conversationId: fixture.ids.conversationId });
    await fixture.runPendingJobs();
    await fixture.reportStatus({ id: document.externalId, status: 'failed', errorCode: 131026 });
    return { ...fixture, slaStartedAt };
  }

  test('reopens the conversation with its SLA age', async () => {
    const { slaStartedAt, readConversation } = await failReplyAfterClose();

    expect(await readConversation()).toMatchObject({ status: 'unassigned', assigneeId: null, slaStartedAt });
  });

  test('notifies the available teammates', async () => {
    const { otherAgent, runPendingJobs, listPushes } = await failReplyAfterClose();

    await runPendingJobs();

    expect((await listPushes()).filter(({ userId }) => userId === otherAgent.id)).toMatchObject([
      { payload: { kind: 'newConversation' } },
    ]);
  });
});

test('the failure of an earlier reply leaves the conversation closed', async () => {
  const { agent, ids, sendReply, runOperationAs, reportStatus, readConversation } = await createReplyFixture(backend);
  const { document } = await sendReply();
  await sendReply({ messageId: 'second' });
  await runOperationAs(agent, 'closeConversation', { conversationId: ids.conversationId });

  await reportStatus({ id: document.externalId, status: 'failed', errorCode: 131026 });

  expect((await readConversation()).status).toBe('closed');
});

test('a failure after acceptance restores the SLA age', async () => {
  const { sendReply, reportStatus, readConversation } = await createReplyFixture(backend);
  const { slaStartedAt } = await readConversation();
  const { document } = await sendReply();

  await reportStatus({ id: document.externalId, status: 'failed', errorCode: 131047 });

  expect(await readConversation()).toMatchObject({ slaStartedAt, lastMessage: { deliveryStatus: 'failed' } });
});
