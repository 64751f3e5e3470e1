import { listDraftFiles } from '@dostika/domain/templateDrafts';

import { uploadAttachment } from '../../services/attachmentTransfers';
import { getAttachmentConnection } from '../attachments/attachmentThunks';
import { assertOnline, runOperation } from '../operations/runOperation';
import { importDraftFiles } from '../outbox/entryUploads';

/** Uploads the draft's newly picked sample files, which still have their `uri`, and then saves it. */
export function saveTemplateDraft(input) {
  return async (dispatch, getState, services) => {
    assertOnline(getState());
    const connection = getAttachmentConnection(getState(), services);
    const attachments = await dispatch(importDraftFiles(listDraftFiles(input.draft).filter(({ uri }) => uri)));
    for (const attachment of attachments) {
      await uploadAttachment(connection, attachment, { onProgress: () => {} });
    }
    await dispatch(runOperation('saveTemplateDraft', input));
  };
}
