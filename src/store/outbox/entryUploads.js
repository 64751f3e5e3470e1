import { uploadAttachment } from '../../services/attachmentTransfers';
import { RequestError } from '../../services/RequestError';
import { getAttachmentConnection } from '../attachments/attachmentThunks';
import { selectUploadPercentage, UPLOAD_COMPLETE, uploadProgressed } from './outboxSlice';

/** Copies draft files to durable storage, and returns them without their temporary `uri`. */
export function importDraftFiles(files) {
  return async (dispatch, getState, { attachmentFiles }) => {
    try {
      await Promise.all(files.map((file) => attachmentFiles.importFile(file, file.uri)));
    } catch (cause) {
      throw new RequestError('file-unreadable', { cause });
    }
    return files.map(({ uri, ...attachment }) => attachment);
  };
}

export function listEntryAttachments({ document }) {
  return document?.attachments ?? [];
}

/** Uploads the attachments of an entry's document. Rejects when the entry is removed meanwhile. */
export function uploadEntryAttachments(entry) {
  return async (dispatch, getState, services) => {
    const attachments = listEntryAttachments(entry);
    if (attachments.length === 0 || selectUploadPercentage(getState(), entry.id) === UPLOAD_COMPLETE) {
      return;
    }
    const { uploadControllers } = services.sessionServices;
    const connection = getAttachmentConnection(getState(), services);
    const { session } = getState();
    const controller = new AbortController();
    const reportPercentage = (percentage) => dispatch(uploadProgressed({ entryId: entry.id, percentage }));

    uploadControllers.set(entry.id, controller);
    try {
      for (const [index, attachment] of attachments.entries()) {
        await uploadAttachment(connection, attachment, {
          signal: controller.signal,
          // The last percent stands for the server's answer.
          onProgress: (fraction) =>
            reportPercentage(Math.floor(((index + fraction) / attachments.length) * (UPLOAD_COMPLETE - 1))),
        });
      }
    } finally {
      uploadControllers.delete(entry.id);
    }
    if (controller.signal.aborted || getState().session !== session) {
      throw new RequestError('unreachable');
    }
    reportPercentage(UPLOAD_COMPLETE);
  };
}
