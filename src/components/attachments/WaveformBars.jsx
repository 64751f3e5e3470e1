import { MAX_WAVEFORM_LEVEL } from '@dostika/domain/attachments';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

/** The bars before `progress`, a fraction, have the accent colour. */
export default function WaveformBars({ levels, progress, palette }) {
  const { colors } = useTheme();

  return (
    <View style={styles.bars}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, (level / MAX_WAVEFORM_LEVEL) * MAX_BAR_HEIGHT),
              backgroundColor: colors[index / levels.length < progress ? palette.accent : palette.meta],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 1 },
  bar: { width: 2.5, flexShrink: 1, borderRadius: RADII.pill },
});
