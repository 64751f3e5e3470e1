import { getDocument } from '../database/documents.js';
import { OperationError } from '../operations/OperationError.js';
import { assertThreadMember, getTeamThreadRef } from '../teamChat/teamThreads.js';
import { findStoredFile } from './attachmentStore.js';
import { getAttachmentUrl } from './attachmentUrls.js';

/** A team thread's file needs a `context.user` who is its member. */
export async function getRequiredFile(context, attachmentId) {
  const file = await findStoredFile(context, attachmentId);
  if (!file) {
    throw new OperationError('not-found', `Attachment ${attachmentId} does not exist`, { attachmentId });
  }
  if (file.teamThreadId) {
    assertThreadMember(await getDocument(getTeamThreadRef(context.workspaceRef, file.teamThreadId)), context.user?.id);
  }
  return file;
}

/** Returns the entry of a message's `attachments` for a stored file. */
export function createReadyAttachment(context, { id, mime, name, size }) {
  return { id, url: getAttachmentUrl(context, id), mime, name, size, status: 'ready' };
}

/** Completes an operation's attachment references. Type and size come from the store, never from the caller. */
export function resolveAttachments(context, references) {
  return Promise.all(
    references.map(async (reference) => ({
      ...reference,
      ...createReadyAttachment(context, await getRequiredFile(context, reference.id)),
    })),
  );
}
