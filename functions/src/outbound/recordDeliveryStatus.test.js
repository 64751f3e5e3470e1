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

test('a failure after acceptance restores the SLA age', async () => {
  const { sendReply, reportStatus, readConversation } = await createReplyFixture(backend);
  const { slaStartedAt } = await readConversation();
  const { document } = await sendReply();

  await reportStatus({ id: document.externalId, status: 'failed', errorCode: 131047 });

  expect(await readConversation()).toMatchObject({ slaStartedAt, lastMessage: { deliveryStatus: 'failed' } });
});
