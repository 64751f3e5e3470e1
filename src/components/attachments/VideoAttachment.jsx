import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { AttachmentContext } from './AttachmentContext';
import { formatFileSize } from './attachmentLabels';

/** A video is downloaded only when it is opened, so its tile states the size. */
export default function VideoAttachment({ attachment, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const { requestPlayback, viewAttachment } = useContext(AttachmentContext);

  return (
    <Touchable
      aria-label={t('attachments.playVideo')}
      style={[styles.tile, { backgroundColor: colors.toast }, style]}
      onPress={() => requestPlayback(() => viewAttachment(attachment))}
    >
      <Icon name="play-circle" size={44} color="onColor" />
      <AppText size="caption" weight="medium" color="onColor">
        {formatFileSize({ t, formatNumber }, attachment.size)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
});
