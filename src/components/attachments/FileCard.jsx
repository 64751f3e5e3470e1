import { getAttachmentKind } from '@dostika/domain/attachments';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import IconTile from '../IconTile';
import { joinLabels } from '../joinLabels';
import { describeMessageType } from '../thread/messageLabels';
import Touchable from '../Touchable';
import UserText from '../UserText';
import { formatFileSize, getAttachmentTitle } from './attachmentLabels';

/** A file's name and size, with an optional `note` on its state. `action` holds the props of an IconButton. */
export default function FileCard({ attachment, palette, note, action, isBusy = false, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { name, mime, size } = attachment;
  const extension = /\.(\w{1,5})$/.exec(name ?? '')?.[1].toUpperCase();
  const summary = joinLabels([size && formatFileSize({ t, formatNumber }, size), extension]);
  const Body = onPress ? Touchable : View;

  return (
    <View style={[styles.card, { backgroundColor: colors[palette.inset] }]}>
      <Body style={styles.body} onPress={onPress}>
        <IconTile
          icon={describeMessageType(t, getAttachmentKind(attachment)).icon}
          tone={mime === 'application/pdf' ? 'danger' : 'info'}
          radius={RADII.md}
        />
        <View style={styles.text}>
          <UserText weight="medium" color={palette.text} numberOfLines={2}>
            {getAttachmentTitle(t, attachment)}
          </UserText>
          {[summary, note].filter(Boolean).map((line) => (
            <AppText key={line} size="caption" color={palette.meta}>
              {line}
            </AppText>
          ))}
        </View>
      </Body>
      {isBusy && <ActivityIndicator color={colors[palette.meta]} style={styles.indicator} />}
      {!isBusy && action && <IconButton size={20} color={palette.accent} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.sm },
  text: { flex: 1 },
  indicator: { width: MIN_TOUCH_SIZE },
});
