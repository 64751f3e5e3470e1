import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { AttachmentContext } from './AttachmentContext';

const LOADING_STATE = { uri: null, hasFailed: false };

/** Loads the phone's copy of an attachment. Give the calling component the attachment's id as its `key`. */
export function useAttachmentUri(attachment) {
  const { loadUri } = useContext(AttachmentContext);
  const [state, setState] = useState(LOADING_STATE);
  const isLoading = state === LOADING_STATE;

  const startLoad = useEffectEvent(() =>
    loadUri(attachment).then(
      (uri) => setState({ uri, hasFailed: false }),
      () => setState({ uri: null, hasFailed: true }),
    ),
  );

  useEffect(() => {
    if (isLoading) {
      startLoad();
    }
  }, [isLoading]);

  return { ...state, isLoading, retryLoad: () => setState(LOADING_STATE) };
}
