import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import { formatPlaybackTime } from './attachmentLabels';
import DocumentAttachment from './DocumentAttachment';
import FileCard from './FileCard';
import SeekBar from './SeekBar';
import { useAttachmentUri } from './useAttachmentUri';
import { useAudioPlayback } from './useAudioPlayback';

function AudioPlayer({ attachment, uri, palette }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const playback = useAudioPlayback(attachment, uri);
  const rateText = `${formatNumber(playback.rate)}×`;

  if (playback.isUnplayable) {
    return <DocumentAttachment attachment={attachment} palette={palette} note={t('attachments.cannotPlay')} />;
  }
  return (
    <View style={styles.player}>
      <IconButton
        icon={playback.isPlaying ? 'pause' : 'play'}
        label={playback.isPlaying ? t('attachments.pause') : t('attachments.play')}
        color={palette.meta}
        onPress={playback.togglePlayback}
      />
      <SeekBar
        waveform={attachment.waveform}
        progress={playback.progress}
        palette={palette}
        onSeek={playback.seekToFraction}
      />
      <AppText size="caption" color={palette.meta} style={styles.time}>
        {formatPlaybackTime(playback.displayedTime)}
      </AppText>
      <Touchable
        aria-label={t('common.labelledValue', { label: t('attachments.speed'), value: rateText })}
        style={styles.rateTarget}
        onPress={playback.cycleRate}
      >
        <View style={[styles.rate, { backgroundColor: colors[palette.inset] }]}>
          <AppText size="caption" weight="semibold" color={palette.text} textDirection="ltr">
            {rateText}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

export default function AudioAttachment({ attachment, palette }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, isLoading, hasFailed, retryLoad } = useAttachmentUri(attachment);

  if (isLoading) {
    return <ActivityIndicator color={colors[palette.meta]} style={styles.player} />;
  }
  if (hasFailed) {
    return <FileCard attachment={attachment} palette={palette} note={t('attachments.tapToLoad')} onPress={retryLoad} />;
  }
  return <AudioPlayer attachment={attachment} uri={uri} palette={palette} />;
}

const styles = StyleSheet.create({
  player: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  time: { paddingHorizontal: SPACING.sm, fontVariant: ['tabular-nums'] },
  rateTarget: { minWidth: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  rate: { alignItems: 'center', padding: SPACING.xs, borderRadius: RADII.pill },
});
