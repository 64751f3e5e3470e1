import { randomBytes } from 'node:crypto';

import { BYTES_PER_MEGABYTE, MAX_ATTACHMENT_BYTES } from '@dostika/domain/attachments';

import { createAttachmentClient, readResponseBytes } from '../../../tests/support/createAttachmentClient.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { deleteExpiredContents, storeFile } from './attachmentStore.js';

const backend = setUpBackend();
const HOUR_MS = 3600000;

async function uploadAsAgent(file) {
  const workspace = await backend.createWorkspace();
  const client = createAttachmentClient(backend, workspace.agent);
  const upload = await client.uploadFile(file);
  const createLink = async () =>
    (await workspace.runOperationAs(workspace.agent, 'createAttachmentLink', { attachmentId: upload.id })).url;
  return { ...workspace, ...client, ...upload, createLink };
}

describe('ranges', () => {
  test('a range across a chunk boundary returns exactly those bytes', async () => {
    const bytes = randomBytes(2 * BYTES_PER_MEGABYTE);
    const { url, downloadFile } = await uploadAsAgent({ bytes });

    const response = await downloadFile(url, { Range: 'bytes=1843000-1843399' });

    expect(response.status).toBe(206);
    expect(await readResponseBytes(response)).toEqual(bytes.subarray(1843000, 1843400));
  });

  test('an open range returns at most 8 MB', async () => {
    const { url, downloadFile } = await uploadAsAgent({ bytes: Buffer.alloc(9 * BYTES_PER_MEGABYTE) });

    const response = await downloadFile(url, { Range: 'bytes=0-' });

    expect(response.headers.get('Content-Range')).toBe('bytes 0-8388607/9437184');
  });

  test('a range past the end has status 416', async () => {
    const { url, downloadFile } = await uploadAsAgent();

    expect((await downloadFile(url, { Range: 'bytes=100-' })).status).toBe(416);
  });
});

describe('access', () => {
  test('a request without a token is refused', async () => {
    const { url } = await uploadAsAgent();

    expect((await fetch(url)).status).toBe(401);
  });

  test("another workspace's member is refused", async () => {
    const { url } = await uploadAsAgent();
    const { admin } = await backend.createWorkspace();

    expect((await createAttachmentClient(backend, admin).downloadFile(url)).status).toBe(403);
  });

  test('a revoked session is refused', async () => {
    const { url, agent, workspaceRef, downloadFile } = await uploadAsAgent();
    await workspaceRef.collection('users').doc(agent.id).update({ sessionVersion: 2 });

    expect((await downloadFile(url)).status).toBe(403);
  });

  test('a signed URL needs no token', async () => {
    const { createLink } = await uploadAsAgent();

    expect(await (await fetch(await createLink())).text()).toBe('%PDF');
  });

  test('a signature is refused after an hour', async () => {
    const signedUrl = await (await uploadAsAgent()).createLink();
    jest.spyOn(backend.services, 'getNow').mockReturnValue(Date.now() + HOUR_MS);

    expect((await fetch(signedUrl)).status).toBe(403);
  });

  test("a signature is refused once its member's session is revoked", async () => {
    const { agent, workspaceRef, createLink } = await uploadAsAgent();
    const signedUrl = await createLink();

    await workspaceRef.collection('users').doc(agent.id).update({ sessionVersion: 2 });

    expect((await fetch(signedUrl)).status).toBe(403);
  });

  test('a signature is refused without its userId', async () => {
    const signedUrl = new URL(await (await uploadAsAgent()).createLink());

    signedUrl.searchParams.delete('userId');

    expect((await fetch(signedUrl)).status).toBe(403);
  });

  test('a signature is refused for another file', async () => {
    const { id, createLink, uploadFile } = await uploadAsAgent();
    const otherFile = await uploadFile();

    expect((await fetch((await createLink()).replace(id, otherFile.id))).status).toBe(403);
  });

  test('an HTML file is served as a sandboxed download', async () => {
    const { url, downloadFile } = await uploadAsAgent({ name: 'page.html', mime: 'text/html' });

    expect(Object.fromEntries((await downloadFile(url)).headers)).toMatchObject({
      'content-disposition': "attachment; filename*=UTF-8''page.html",
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
  });
});

describe('uploads', () => {
  test('a file over 25 MB is refused with the limit', async () => {
    const { result } = await uploadAsAgent({ bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES + 1) });

    expect(result.details).toMatchObject({ reason: 'file-too-large', limit: 25 });
  });

  test('a repeated upload stores the content once', async () => {
    const { id, uploadFile, listDocuments } = await uploadAsAgent();

    await uploadFile({ id });

    expect(await listDocuments('attachmentContents')).toHaveLength(1);
  });

  test('a teammate cannot replace a file', async () => {
    const { id, url, otherAgent, downloadFile } = await uploadAsAgent();

    await createAttachmentClient(backend, otherAgent).uploadFile({ id, bytes: Buffer.from('other') });

    expect(await (await downloadFile(url)).text()).toBe('%PDF');
  });

  test('the schedule removes the content of an interrupted upload and keeps a complete one', async () => {
    const { workspaceRef, listDocuments } = await uploadAsAgent();
    // Only the final commit, which writes the metadata, uses `firestore`.
    const interruptedContext = { ...backend.services, workspaceRef, firestore: null };
    await expect(storeFile(interruptedContext, { id: 'partial', bytes: Buffer.from('x') })).rejects.toThrow('batch');

    await deleteExpiredContents({ ...backend.services, getNow: () => Date.now() + HOUR_MS });

    expect(await listDocuments('attachmentContents')).toMatchObject([{ expiresAt: null }]);
  });
});
