import { Image } from 'expo-image';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { AttachmentContext } from './AttachmentContext';
import { useAttachmentUri } from './useAttachmentUri';

/** `style` fixes the size before the image loads, so that the thread does not move. */
export default function ImageAttachment({ attachment, palette, isSticker = false, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { viewAttachment, shareFile } = useContext(AttachmentContext);
  const { uri, isLoading, hasFailed, retryLoad } = useAttachmentUri(attachment);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const problemText = (hasFailed && t('attachments.tapToLoad')) || (isUndecodable && t('attachments.cannotShow'));
  const openImage = isUndecodable ? shareFile : viewAttachment;

  return (
    <Touchable
      aria-label={problemText || t(isSticker ? 'messageTypes.sticker' : 'messageTypes.image')}
      aria-busy={isLoading}
      style={[styles.frame, !isSticker && { backgroundColor: colors[palette.inset] }, style]}
      onPress={hasFailed ? retryLoad : () => openImage(attachment)}
    >
      {isLoading && <ActivityIndicator color={colors[palette.meta]} />}
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit={isSticker ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
          onError={() => setIsUndecodable(true)}
        />
      )}
      {problemText && (
        <>
          <Icon name={hasFailed ? 'refresh' : 'share-outline'} color={palette.meta} />
          <AppText size="caption" color={palette.meta} style={styles.problem}>
            {problemText}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm, overflow: 'hidden' },
  problem: { padding: SPACING.xs, textAlign: 'center' },
});
