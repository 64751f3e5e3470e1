import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import AppText from '../AppText';
import { formatPlaybackTime } from '../attachments/attachmentLabels';
import AudioAttachment from '../attachments/AudioAttachment';
import WaveformBars from '../attachments/WaveformBars';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { BUBBLE_PALETTES } from './bubblePalettes';
import ComposerFrame from './ComposerFrame';

function RecordingIndicator({ recording, palette }) {
  const { t } = useTranslation();
  // The automatic screen lock would end the recording.
  useKeepAwake('voice-note', { suppressDeactivateWarnings: true });

  return (
    <View accessible role="timer" aria-label={t('voiceNotes.recording')} style={styles.recording}>
      <Icon name="ellipse" size={10} color="danger" />
      <AppText size="title" style={styles.duration}>
        {formatPlaybackTime(recording.durationMs / 1000)}
      </AppText>
      <WaveformBars levels={recording.recentLevels} progress={1} palette={palette} />
    </View>
  );
}

/** Replaces the text field while `draft` records a voice note, and then while the user reviews it. */
export default function VoiceNoteBar({ draft, header, isNote }) {
  const { t } = useTranslation();
  const { recording, files, errorText } = draft;
  const palette = isNote ? BUBBLE_PALETTES.internal : BUBBLE_PALETTES.in;
  const action = recording
    ? { icon: 'stop', label: t('voiceNotes.stop'), onPress: draft.stopRecording }
    : {
        icon: 'send',
        label: t('thread.send'),
        isDisabled: Boolean(errorText),
        ignoresDoubleTap: true,
        onPress: draft.sendDraft,
      };

  return (
    <ComposerFrame header={header} errorText={errorText} isNote={isNote} action={action}>
      <IconButton
        icon="trash-outline"
        size={22}
        color="danger"
        label={t('voiceNotes.discard')}
        onPress={() => (recording ? draft.stopRecording({ shouldDiscard: true }) : draft.removeFiles(files))}
      />
      {recording ? (
        <RecordingIndicator recording={recording} palette={palette} />
      ) : (
        <View style={styles.review}>
          <AudioAttachment key={files[0].id} attachment={files[0]} palette={palette} />
        </View>
      )}
    </ComposerFrame>
  );
}

const styles = StyleSheet.create({
  recording: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingEnd: SPACING.lg,
  },
  duration: { fontVariant: ['tabular-nums'] },
  review: { flex: 1, paddingEnd: SPACING.sm },
});
