import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useBubbleContentWidth } from '../thread/useBubbleContentWidth';
import Attachment from './Attachment';

const STICKER_SIZE = 120;

/** The files of a message, within its bubble. */
export default function MessageAttachments({ message, palette, onRetryDownload }) {
  const contentWidth = useBubbleContentWidth();
  const isSticker = message.type === 'sticker' && message.attachments[0].status === 'ready';

  return (
    <View style={[styles.list, { width: isSticker ? STICKER_SIZE : contentWidth }]}>
      {message.attachments.map((attachment) => (
        <Attachment
          key={attachment.id}
          attachment={attachment}
          palette={palette}
          isSticker={isSticker}
          onRetryDownload={() => onRetryDownload(message)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, marginTop: 3 },
});
