import { getAttachmentKind } from '@dostika/domain/attachments';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import { BUBBLE_PALETTES } from '../thread/bubblePalettes';
import Touchable from '../Touchable';
import Attachment from './Attachment';
import FileCard from './FileCard';

const THUMBNAIL_SIZE = 96;

function DraftFile({ file, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('attachments.remove', { name: file.name });

  if (!['image', 'video'].includes(getAttachmentKind(file))) {
    return (
      <View style={[styles.document, { backgroundColor: colors.incomingInset }]}>
        <FileCard
          attachment={file}
          palette={BUBBLE_PALETTES.in}
          action={{ icon: 'close', color: 'textSecondary', label, onPress: onRemove }}
        />
      </View>
    );
  }
  return (
    <View style={styles.thumbnail}>
      <Attachment attachment={file} palette={BUBBLE_PALETTES.in} aspectRatio={1} />
      <Touchable aria-label={label} style={styles.removeTarget} onPress={onRemove}>
        <View style={[styles.removeBadge, { backgroundColor: colors.toast }]}>
          <Icon name="close" size={16} color="onColor" />
        </View>
      </Touchable>
    </View>
  );
}

/** The files that the next message will carry. A tap on a photo or video previews it. */
export default function DraftFileTray({ files, isPicking, onRemove }) {
  const { colors } = useTheme();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={[styles.tray, { backgroundColor: colors.incomingBubble }]}
      contentContainerStyle={styles.content}
    >
      {files.map((file) => (
        <DraftFile key={file.id} file={file} onRemove={() => onRemove(file)} />
      ))}
      {isPicking && <ActivityIndicator color={colors.primary} style={styles.thumbnail} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, borderRadius: RADII.lg },
  content: { gap: SPACING.sm, padding: SPACING.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  document: { width: 230, justifyContent: 'center', borderRadius: RADII.sm },
  removeTarget: {
    position: 'absolute',
    end: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeBadge: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
