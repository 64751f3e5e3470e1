import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../EmptyState';
import { AttachmentContext } from './AttachmentContext';

/** Plays the local file `uri` of `attachment`. `onClose` must unmount it. */
export default function VideoPlayer({ attachment, uri, onClose }) {
  const { t } = useTranslation();
  const { isInCall, shareFile } = useContext(AttachmentContext);
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  // On iOS, every play and pause sets an audio category without a microphone.
  useEffect(() => {
    if (isInCall) {
      onClose();
    }
  }, [isInCall, onClose]);

  if (status === 'error') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="neutral"
        title={t('attachments.cannotPlayVideo')}
        action={{ label: t('attachments.share'), onPress: () => shareFile(attachment) }}
      />
    );
  }
  return <VideoView nativeControls player={player} contentFit="contain" style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
