import { documentsRemoved } from '../documents/documentsSlice';
import { runOperation } from '../operations/runOperation';

export function saveSavedReply(replyId, fields) {
  return runOperation('saveSavedReply', { replyId, ...fields });
}

export function deleteSavedReply(replyId) {
  return async (dispatch) => {
    await dispatch(runOperation('deleteSavedReply', { replyId }));
    dispatch(documentsRemoved({ collectionPath: 'savedReplies', ids: [replyId] }));
  };
}
