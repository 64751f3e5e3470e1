import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MOTION_MS, RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { playSelectionHaptic } from './haptics';
import ListRow from './ListRow';

const THUMB_TRAVEL = 20;

/** A ListRow that is one switch. */
export default function SwitchRow({ isOn, isDisabled = false, onChange, ...props }) {
  const { colors, isRtl } = useTheme();
  const translateX = (isOn ? THUMB_TRAVEL : 0) * (isRtl ? -1 : 1);

  function toggleValue() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  const indicator = (
    <View
      style={[
        styles.track,
        isDisabled && styles.disabled,
        { backgroundColor: isOn ? colors.primary : colors.inputBorder },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: colors.onColor,
            transform: [{ translateX }],
            transitionProperty: 'transform',
            transitionDuration: MOTION_MS,
          },
        ]}
      />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      trailing={indicator}
      onPress={toggleValue}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, alignItems: 'flex-start', borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
  disabled: { opacity: 0.5 },
});
