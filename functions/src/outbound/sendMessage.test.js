import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { ProviderError, RETRYABLE_FAILURE } from '../gateways/ProviderError.js';
import { runScheduledTasks } from '../jobs/runScheduledTasks.js';

const backend = setUpBackend();
const HOUR_MS = 3600000;

describe('addressing', () => {
  test.each([
    ['a phone number', { waId: '5215512345678' }, { recipient_type: 'individual', to: '+5215512345678' }],
    ['a business-scoped id', { waId: null, userId: 'TR.1001' }, { recipient_type: 'individual', recipient: 'TR.1001' }],
    ['a group', { groupId: 'group@g.us' }, { recipient_type: 'group', to: 'group@g.us' }],
  ])('sends to %s as Meta supplied it', async (description, sender, expected) => {
    const { sendReply, getAcceptedMessages } = await createReplyFixture(backend, sender);

    await sendReply({ body: 'Yolda 📦' });

    expect(getAcceptedMessages()).toMatchObject([{ body: { ...expected, text: { body: 'Yolda 📦' } } }]);
  });
});

describe('refusals', () => {
  test('a supervisor who is not the assignee', async () => {
    const { supervisor, ids, runOperationAs } = await createReplyFixture(backend);

    const request = runOperationAs(supervisor, 'sendMessage', { ...ids, body: 'Hello' });

    await expect(request).rejects.toMatchObject({ details: { reason: 'not-assignee' } });
  });

  test('free text 25 hours after the last inbound message', async () => {
    const { sendReply } = await createReplyFixture(backend, { at: Date.now() - 25 * HOUR_MS });

    await expect(sendReply()).rejects.toMatchObject({ details: { reason: 'reply-window-closed' } });
  });

  test('text over the channel limit', async () => {
    const { sendReply } = await createReplyFixture(backend);

    await expect(sendReply({ body: 'x'.repeat(4097) })).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { field: 'body', limit: 4096 },
    });
  });

  test('blank text', async () => {
    const { sendReply } = await createReplyFixture(backend);

    await expect(sendReply({ body: ' \n' })).rejects.toMatchObject({ details: { field: 'body' } });
  });

  test("the id of the customer's message", async () => {
    const { sendReply, readConversation } = await createReplyFixture(backend);
    const { lastMessage } = await readConversation();

    await expect(sendReply({ messageId: lastMessage.id })).rejects.toMatchObject({ details: { field: 'messageId' } });
  });
});

describe('duplicates', () => {
  test('a repeated request reaches the provider once', async () => {
    const { sendReply, getAcceptedMessages } = await createReplyFixture(backend);

    await sendReply();
    await sendReply();

    expect(getAcceptedMessages()).toHaveLength(1);
  });

  test('concurrent requests reach the provider once', async () => {
    const { sendReply, getAcceptedMessages } = await createReplyFixture(backend);

    await Promise.allSettled([sendReply(), sendReply(), sendReply()]);

    expect(getAcceptedMessages()).toHaveLength(1);
  });

  test('a repeated request returns the stored result after the conversation was closed', async () => {
    const { agent, ids, sendReply, runOperationAs } = await createReplyFixture(backend);
    await sendReply();
    await runOperationAs(agent, 'closeConversation', { conversationId: ids.conversationId });

    expect((await sendReply()).document).toMatchObject({ deliveryStatus: 'sent' });
  });

  test('a temporary error after a delivery status does not ask for another attempt', async () => {
    const { ids, sendReply, reportStatus } = await createReplyFixture(backend);
    jest.spyOn(backend.services.gateways.graphApi, 'sendRequest').mockImplementationOnce(async () => {
      await reportStatus({ id: 'wamid.1', correlationId: ids.messageId, status: 'sent' });
      throw new ProviderError({ ...RETRYABLE_FAILURE, message: 'Error code 131000' });
    });

    expect((await sendReply()).document).toMatchObject({ deliveryStatus: 'sent' });
  });

  test('a dropped provider response is never resent automatically', async () => {
    const { sendReply, injectFault, readReply, getAcceptedMessages } = await createReplyFixture(backend);
    injectFault({ shouldDropResponse: true });

    await sendReply();
    await sendReply();

    expect(await readReply()).toMatchObject({ deliveryStatus: 'failed', failureReason: 'outcome-unknown' });
    expect(getAcceptedMessages()).toHaveLength(1);
  });
});

describe('provider errors', () => {
  test('throttling releases the claim, so the next attempt sends', async () => {
    const { sendReply, injectFault, readReply } = await createReplyFixture(backend);
    injectFault({ errorCode: 130429 });

    await expect(sendReply()).rejects.toMatchObject({ code: 'unavailable' });
    await sendReply();

    expect(await readReply()).toMatchObject({ deliveryStatus: 'sent' });
  });

  test('a rejection keeps the text with its reason', async () => {
    const { sendReply, injectFault, readReply } = await createReplyFixture(backend);
    injectFault({ errorCode: 131047 });

    await sendReply({ body: 'Still here' });

    expect(await readReply()).toMatchObject({
      body: 'Still here',
      deliveryStatus: 'failed',
      failureReason: 'reply-window-closed',
    });
  });

  test('an expired token sets the channel status to error', async () => {
    const { channel, sendReply, injectFault, readDocument } = await createReplyFixture(backend);
    injectFault({ errorCode: 190, httpStatus: 401 });

    await sendReply();

    expect(await readDocument(`channels/${channel.id}`)).toMatchObject({
      status: 'error',
      errorReason: 'channel-unauthorized',
    });
  });
});

test('an accepted reply stops the SLA age and becomes the last message', async () => {
  const { sendReply, readConversation } = await createReplyFixture(backend);

  await sendReply({ body: 'On its way' });

  expect(await readConversation()).toMatchObject({
    slaStartedAt: null,
    lastMessage: { body: 'On its way', deliveryStatus: 'sent' },
  });
});

test('the schedule fails a message whose function stopped after claiming it', async () => {
  const { sendReply, readReply } = await createReplyFixture(backend);
  jest
    .spyOn(backend.services.gateways.graphApi, 'sendRequest')
    .mockRejectedValueOnce(new Error('The instance stopped'));
  await expect(sendReply()).rejects.toThrow('The instance stopped');

  await runScheduledTasks({ ...backend.services, getNow: () => Date.now() + HOUR_MS });

  expect(await readReply()).toMatchObject({ deliveryStatus: 'failed', failureReason: 'outcome-unknown' });
});
