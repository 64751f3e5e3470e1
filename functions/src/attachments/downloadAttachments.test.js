import { randomBytes, randomUUID } from 'node:crypto';

import { BYTES_PER_MEGABYTE, MAX_ATTACHMENT_BYTES } from '@dostika/domain/attachments';

import { startHttpServer } from '../../../dev/servers/startHttpServer.js';
import { createAttachmentClient, readResponseBytes } from '../../../tests/support/createAttachmentClient.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const SMALL_MEDIA = { bytes: Buffer.from('%PDF'), mime: 'application/pdf' };

// Without `media`, the provider does not have the file.
async function receiveDocument(media) {
  const workspace = await backend.createWorkspace();
  const mediaId = media ? backend.fakeMeta.addMedia({ ...SMALL_MEDIA, ...media }) : randomUUID();
  const conversation = await workspace.createConversation({
    id: 'wamid.document',
    content: { type: 'document', document: { id: mediaId, mime_type: 'application/pdf', filename: 'Plan.pdf' } },
  });
  await workspace.runPendingJobs();
  const readAttachment = async () => (await workspace.listMessages(conversation.id))[0].attachments[0];
  return { ...workspace, mediaId, conversation, readAttachment };
}

test("a customer's 20 MB file reaches a member byte for byte", async () => {
  const bytes = randomBytes(20 * BYTES_PER_MEGABYTE);
  const { agent, readAttachment } = await receiveDocument({ bytes });

  const response = await createAttachmentClient(backend, agent).downloadFile((await readAttachment()).url);

  expect(bytes.equals(await readResponseBytes(response))).toBe(true);
});

test('a file over the limit keeps its message, name and size', async () => {
  const size = MAX_ATTACHMENT_BYTES + 1;

  const { readAttachment } = await receiveDocument({ bytes: Buffer.alloc(size) });

  expect(await readAttachment()).toMatchObject({ status: 'tooLarge', name: 'Plan.pdf', size });
});

test('a file that the provider refuses is marked as failed', async () => {
  const { readAttachment } = await receiveDocument();

  expect(await readAttachment()).toMatchObject({ status: 'failed', name: 'Plan.pdf' });
});

test('Retry downloads a failed file', async () => {
  const { agent, mediaId, conversation, runOperationAs, runPendingJobs, readAttachment } = await receiveDocument();
  backend.fakeMeta.addMedia(SMALL_MEDIA, mediaId);

  await runOperationAs(agent, 'retryAttachmentDownload', {
    conversationId: conversation.id,
    messageId: conversation.lastMessage.id,
  });
  await runPendingJobs();

  expect(await readAttachment()).toMatchObject({ status: 'ready', size: 4 });
});

test('a media URL on an origin that is not configured receives no request', async () => {
  const handleRequest = jest.fn((request, response) => response.end());
  const server = await startHttpServer(handleRequest);

  await receiveDocument({ url: server.url }).finally(server.stopServer);

  expect(handleRequest).not.toHaveBeenCalled();
});

test("a customer's deletion of the message removes its file", async () => {
  const { conversation, receiveMessage, runPendingJobs, listDocuments } = await receiveDocument(SMALL_MEDIA);

  await receiveMessage({
    ...conversation.customer,
    content: { type: 'revoke', revoke: { original_message_id: 'wamid.document' } },
  });
  await runPendingJobs();

  expect(await listDocuments('attachments')).toEqual([]);
});
