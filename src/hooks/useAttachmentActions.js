import { openBrowserAsync } from 'expo-web-browser';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { createAttachmentLink, loadAttachmentUri, shareAttachment } from '../store/attachments/attachmentThunks';
import { selectIsInCall } from '../store/calls/callsSlice';
import { selectIsOnline } from '../store/device/deviceSlice';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/** Returns the `actions` of AttachmentProvider. */
export function useAttachmentActions() {
  const { t } = useTranslation();
  const store = useStore();
  const showToast = useToast();
  const isInCall = useSelector(selectIsInCall);
  const { runAction: shareFile } = useAsyncAction((attachment) => store.dispatch(shareAttachment(attachment)));

  // The system viewer needs the server's copy. The share sheet also opens a file that is only on the phone.
  const { runAction: openDocument } = useAsyncAction(async (attachment) => {
    if (attachment.url && attachment.mime === 'application/pdf' && selectIsOnline(store.getState())) {
      const { url } = await store.dispatch(createAttachmentLink(attachment.id));
      await openBrowserAsync(url);
    } else {
      await store.dispatch(shareAttachment(attachment));
    }
  });

  // On iOS a player changes the category of the audio session, which would silence a call's microphone.
  const requestPlayback = useCallback(
    (startPlayback) => (isInCall ? showToast(t('errors.call-in-progress'), { isError: true }) : startPlayback()),
    [isInCall, showToast, t],
  );

  return useMemo(
    () => ({
      loadUri: (attachment) => store.dispatch(loadAttachmentUri(attachment)),
      shareFile,
      openDocument,
      isInCall,
      requestPlayback,
    }),
    [store, shareFile, openDocument, isInCall, requestPlayback],
  );
}
