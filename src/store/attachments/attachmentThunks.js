import { MAX_FILE_NAME_LENGTH, normalizeMime } from '@dostika/domain/attachments';

import { getAttachmentUri } from '../../services/attachmentTransfers';
import { runOperation } from '../operations/runOperation';
import { selectWorkspaceId } from '../session/sessionSlice';

/** Returns the `connection` argument of the attachment transfers. */
export function getAttachmentConnection(state, { firebaseClient, attachmentFiles }) {
  return { firebaseClient, attachmentFiles, workspaceId: selectWorkspaceId(state) };
}

/** Converts a picked or recorded `{ uri, name, mime }` to a draft file: an attachment that still has its `uri`. */
export function createDraftFile(file) {
  return async (dispatch, getState, { attachmentFiles, generateId }) => ({
    ...file,
    id: generateId(),
    name: file.name.slice(-MAX_FILE_NAME_LENGTH),
    mime: normalizeMime(file.mime),
    size: await attachmentFiles.getFileSize(file.uri),
    status: 'ready',
  });
}

export function loadAttachmentUri(attachment) {
  return (dispatch, getState, services) => getAttachmentUri(getAttachmentConnection(getState(), services), attachment);
}

export function shareAttachment(attachment) {
  return async (dispatch, getState, { attachmentFiles }) =>
    attachmentFiles.shareFile(await dispatch(loadAttachmentUri(attachment)), attachment);
}

export function createAttachmentLink(attachmentId) {
  return runOperation('createAttachmentLink', { attachmentId });
}
