import { MAX_ATTACHMENT_COUNT } from '@dostika/domain/attachments';
import { useDispatch } from 'react-redux';

import { RequestError } from '../services/RequestError';
import { createDraftFile } from '../store/attachments/attachmentThunks';
import { useAsyncAction } from './useAsyncAction';
import { usePlatformAdapters } from './usePlatformAdapters';

/**
 * `pickFiles(source)` opens the `camera`, `gallery` or `documents`, and passes the draft files to `onPick`.
 * When the camera is not allowed, it calls `onPermissionDenied('camera')`.
 */
export function useFilePicker({ selectionLimit = MAX_ATTACHMENT_COUNT, onPick, onPermissionDenied }) {
  const dispatch = useDispatch();
  const { mediaPicker } = usePlatformAdapters();

  const picking = useAsyncAction(async (source) => {
    if (source === 'camera' && !(await mediaPicker.requestCameraPermission())) {
      onPermissionDenied('camera');
      return;
    }
    const { takePhoto, pickFromGallery, pickDocuments } = mediaPicker;
    const openPicker = { camera: takePhoto, gallery: pickFromGallery, documents: pickDocuments }[source];
    const pickedFiles = await openPicker({ selectionLimit }).catch((cause) => {
      throw new RequestError('file-unreadable', { cause });
    });
    if (pickedFiles.length > 0) {
      onPick(await Promise.all(pickedFiles.map((file) => dispatch(createDraftFile(file)))));
    }
  });
  return { pickFiles: picking.runAction, isPicking: picking.isPending };
}
