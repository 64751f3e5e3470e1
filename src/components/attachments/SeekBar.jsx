import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import WaveformBars from './WaveformBars';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP = 0.1;
// Shorter than the distance that starts a swipe to reply.
const DRAG_OFFSETS = [-4, 4];

/** `progress` and the argument of `onSeek` are fractions. Without a `waveform`, the bar is a plain track. */
export default function SeekBar({ waveform, progress, palette, onSeek }) {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const [width, setWidth] = useState(1);

  const seekWithinRange = (fraction) => onSeek(Math.min(1, Math.max(0, fraction)));
  const seekToTouch = ({ x }) => seekWithinRange(isRtl ? 1 - x / width : x / width);
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX(DRAG_OFFSETS).onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onEnd(seekToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('attachments.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={styles.bar}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekWithinRange(progress + (actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {waveform ? (
          <WaveformBars levels={waveform} progress={progress} palette={palette} />
        ) : (
          <>
            <View style={[styles.track, { flex: progress, backgroundColor: colors[palette.accent] }]} />
            <View style={[styles.thumb, { backgroundColor: colors[palette.accent] }]} />
            <View
              style={[styles.track, styles.remainder, { flex: 1 - progress, backgroundColor: colors[palette.meta] }]}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  track: { height: 4, borderRadius: RADII.pill },
  remainder: { opacity: 0.4 },
  thumb: { width: 12, height: 12, borderRadius: RADII.pill },
});
