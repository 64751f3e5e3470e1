import { randomBytes } from 'node:crypto';

import { BYTES_PER_MEGABYTE } from '@dostika/domain/attachments';

import { createAttachmentClient } from '../../../tests/support/createAttachmentClient.js';
import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { ProviderError, UNKNOWN_OUTCOME } from '../gateways/ProviderError.js';

const backend = setUpBackend();

async function createFileFixture(file) {
  const fixture = await createReplyFixture(backend);
  const { id } = await createAttachmentClient(backend, fixture.agent).uploadFile(file);
  return { ...fixture, sendFile: (body = '') => fixture.sendReply({ body, attachments: [{ id }] }) };
}

test("a member's 20 MB file reaches the provider byte for byte", async () => {
  const bytes = randomBytes(20 * BYTES_PER_MEGABYTE);
  const { sendFile, getAcceptedMessages } = await createFileFixture({ bytes });

  await sendFile();

  const media = backend.fakeMeta.findMedia(getAcceptedMessages()[0].body.document.id);
  expect(bytes.equals(media.bytes)).toBe(true);
});

test('a document is sent with its name and caption', async () => {
  const { sendFile, getAcceptedMessages } = await createFileFixture({ name: 'Sipariş 7.pdf' });

  await sendFile('Your invoice');

  expect(getAcceptedMessages()[0].body.document).toMatchObject({ filename: 'Sipariş 7.pdf', caption: 'Your invoice' });
});

test('a file type that the channel does not accept is refused', async () => {
  const { sendFile } = await createFileFixture({ name: 'a.zip', mime: 'application/zip' });

  await expect(sendFile()).rejects.toMatchObject({ details: { reason: 'file-type-unsupported', name: 'a.zip' } });
});

test('a media upload with an unknown outcome is retryable', async () => {
  const { sendFile } = await createFileFixture();
  jest
    .spyOn(backend.services.gateways.graphApi, 'sendRequest')
    .mockRejectedValueOnce(new ProviderError({ ...UNKNOWN_OUTCOME, message: 'Timeout' }));

  await expect(sendFile()).rejects.toMatchObject({ code: 'unavailable' });
});

test("a quoted reply names the provider's id of the quoted message", async () => {
  const { sendReply, readConversation, getAcceptedMessages } = await createReplyFixture(backend, {
    id: 'wamid.question',
  });

  await sendReply({ quotedMessageId: (await readConversation()).lastMessage.id });

  expect(getAcceptedMessages()[0].body.context).toEqual({ message_id: 'wamid.question' });
});
