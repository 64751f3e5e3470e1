import { useDispatch, useSelector } from 'react-redux';

import { reportError } from '../services/reportError';
import { selectUploadPercentage, UPLOAD_COMPLETE } from '../store/outbox/outboxSlice';
import { removeOutboxEntry } from '../store/outbox/outboxThunks';

/**
 * Returns the props of UploadProgress while the files of a queued `message` wait or upload, and otherwise null.
 * Cancelling a message that also has text goes through `requestDiscard`, which asks first.
 */
export function useUpload({ id, body, isInOutbox, deliveryStatus, attachments }, requestDiscard) {
  const dispatch = useDispatch();
  const percentage = useSelector((state) => selectUploadPercentage(state, id));
  if (!isInOutbox || deliveryStatus !== 'pending' || attachments.length === 0 || percentage === UPLOAD_COMPLETE) {
    return null;
  }
  const cancelUpload = () => (body ? requestDiscard({ id }) : dispatch(removeOutboxEntry(id)).catch(reportError));
  return { percentage, onCancel: cancelUpload };
}
