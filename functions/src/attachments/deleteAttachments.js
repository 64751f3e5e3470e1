import { deleteStoredFile } from './attachmentStore.js';

export async function deleteAttachments(context, { attachmentIds }) {
  await Promise.all(attachmentIds.map((attachmentId) => deleteStoredFile(context, attachmentId)));
}
