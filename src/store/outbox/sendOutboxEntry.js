import { selectDocument } from '../documents/documentSelectors';
import { documentsReceived } from '../documents/documentsSlice';
import { runOperation } from '../operations/runOperation';

export function sendOutboxEntry({ operationName, input }) {
  return async (dispatch, getState) => {
    const { session } = getState();
    const { collectionPath, document } = await dispatch(runOperation(operationName, input));

    // Storing the result closes the gap between the entry's removal and the listener's snapshot.
    const storedDocument = selectDocument(getState(), collectionPath, document.id);
    const isListenerBehind = !storedDocument || storedDocument.deliveryStatus === 'pending';
    if (isListenerBehind && getState().session === session) {
      dispatch(documentsReceived({ collectionPath, documents: [document] }));
    }
  };
}
