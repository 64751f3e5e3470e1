import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

test('concurrent retries of one attempt reach the provider once', async () => {
  const { sendReply, retryReply, injectFault, getAcceptedMessages } = await createReplyFixture(backend);
  injectFault({ errorCode: 131042 });
  await sendReply();

  await Promise.all([retryReply(1), retryReply(1)]);

  expect(getAcceptedMessages()).toHaveLength(1);
});

test('a repeated retry does not resend after that retry failed too', async () => {
  const { sendReply, retryReply, injectFault, getAcceptedMessages } = await createReplyFixture(backend);
  injectFault({ errorCode: 131042 });
  injectFault({ shouldDropResponse: true });
  await sendReply();
  await retryReply(1);

  await retryReply(1);

  expect(getAcceptedMessages()).toHaveLength(1);
});

test('a sent message is not resent', async () => {
  const { sendReply, retryReply, getAcceptedMessages } = await createReplyFixture(backend);
  await sendReply();

  await retryReply(1);

  expect(getAcceptedMessages()).toHaveLength(1);
});

test('a redelivered failure of the first attempt does not fail the second', async () => {
  const { sendReply, retryReply, reportStatus, readReply } = await createReplyFixture(backend);
  const { document } = await sendReply();
  const failure = { id: document.externalId, status: 'failed', errorCode: 131026 };
  await reportStatus(failure);
  await retryReply(1);

  await reportStatus(failure);

  expect(await readReply()).toMatchObject({ deliveryStatus: 'sent', attemptCount: 2 });
});
