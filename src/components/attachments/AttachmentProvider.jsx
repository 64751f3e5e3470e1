import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { AttachmentContext } from './AttachmentContext';
import MediaViewer from './MediaViewer';

/**
 * Serves the attachments of one screen, and holds their viewer. `actions` is the result of useAttachmentActions.
 * Only the audio with `activeAudioId` may play.
 */
export default function AttachmentProvider({ actions, children }) {
  const isFocused = useIsFocused();
  const [viewedAttachment, viewAttachment] = useState(null);
  const [audioId, setActiveAudioId] = useState(null);
  const activeAudioId = isFocused && !viewedAttachment && !actions.isInCall ? audioId : null;
  const value = useMemo(
    () => ({ ...actions, viewAttachment, activeAudioId, setActiveAudioId }),
    [actions, activeAudioId],
  );

  return (
    <AttachmentContext value={value}>
      {children}
      {viewedAttachment && <MediaViewer attachment={viewedAttachment} onClose={() => viewAttachment(null)} />}
    </AttachmentContext>
  );
}
