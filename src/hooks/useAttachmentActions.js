import { openBrowserAsync } from 'expo-web-browser';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { createAttachmentLink, loadAttachmentUri, shareAttachment } from '../store/attachments/attachmentThunks';
import { selectIsOnline } from '../store/device/deviceSlice';
import { useAsyncAction } from './useAsyncAction';

/** Returns the `actions` of AttachmentProvider. */
export function useAttachmentActions() {
  const store = useStore();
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

  return useMemo(
    () => ({ loadUri: (attachment) => store.dispatch(loadAttachmentUri(attachment)), shareFile, openDocument }),
    [store, shareFile, openDocument],
  );
}
