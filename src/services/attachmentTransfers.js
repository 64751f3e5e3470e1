import { RequestError, throwRequestError } from './RequestError';

// A `connection` is `{ firebaseClient, attachmentFiles, workspaceId }`.

const pendingDownloadsByUrl = new Map();

function getAttachmentUrl({ firebaseClient, workspaceId }, attachmentId) {
  return `${firebaseClient.functionsUrl}/serveAttachments/${workspaceId}/${attachmentId}`;
}

async function createAuthorizationHeaders({ firebaseClient: { auth } }) {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new RequestError('not-signed-in');
  }
  return { Authorization: `Bearer ${await auth.currentUser.getIdToken().catch(throwRequestError)}` };
}

function throwNetworkError(cause) {
  throw new RequestError('unreachable', { cause });
}

// A proxy or the platform answers with a page instead of the function's JSON.
function createUploadError({ body }) {
  try {
    const { details } = JSON.parse(body);
    return new RequestError(details.reason, { details });
  } catch (cause) {
    return new RequestError('unreachable', { cause });
  }
}

/** Uploads an imported file. Repeating it is safe. Rejects with a RequestError. */
export async function uploadAttachment(connection, attachment, { signal, onProgress }) {
  const { attachmentFiles } = connection;
  const { id, name, mime } = attachment;
  if (attachmentFiles.findFileUri(attachment) === null) {
    throw new RequestError('file-unreadable');
  }
  const url = `${getAttachmentUrl(connection, id)}?${new URLSearchParams({ name, mime })}`;
  // With the file's own type, Cloud Functions would try to parse a JSON or text file.
  const headers = { ...(await createAuthorizationHeaders(connection)), 'Content-Type': 'application/octet-stream' };
  const response = await attachmentFiles
    .uploadFile(attachment, { url, headers, signal, onProgress })
    .catch(throwNetworkError);
  if (response.status !== 200) {
    throw createUploadError(response);
  }
}

/** Returns the URI of the phone's copy of an attachment, which is downloaded first when there is none. */
export async function getAttachmentUri(connection, attachment) {
  const { attachmentFiles } = connection;
  const uri = attachment.uri ?? attachmentFiles.findFileUri(attachment);
  if (uri) {
    return uri;
  }
  const url = getAttachmentUrl(connection, attachment.id);
  if (!pendingDownloadsByUrl.has(url)) {
    const download = createAuthorizationHeaders(connection)
      .then((headers) => attachmentFiles.downloadFile(attachment, { url, headers }).catch(throwNetworkError))
      .finally(() => pendingDownloadsByUrl.delete(url));
    pendingDownloadsByUrl.set(url, download);
  }
  return pendingDownloadsByUrl.get(url);
}
