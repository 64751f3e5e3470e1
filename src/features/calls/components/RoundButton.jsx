import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { playSelectionHaptic } from '../../../components/haptics';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const VARIANTS = {
  neutral: { background: 'pressed', foreground: 'textPrimary' },
  selected: { background: 'textPrimary', foreground: 'background' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  hangUp: { background: 'hangUp', foreground: 'onColor' },
};

/** A call control. With `isOn` it is a switch, and is inverted while on. */
export default function RoundButton({
  icon,
  label,
  variant = 'neutral',
  size = 58,
  isOn,
  isDisabled = false,
  isPending = false,
  hasCaption = true,
  onPress,
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[isOn ? 'selected' : variant];

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled || isPending}
      style={[styles.button, hasCaption && styles.captionedButton, isDisabled && styles.disabled]}
      onPress={handlePress}
    >
      <View
        style={[
          styles.circle,
          variant === 'hangUp' && styles.rotated,
          { width: size, height: size, backgroundColor: colors[background] },
        ]}
      >
        {isPending ? (
          <ActivityIndicator color={colors[foreground]} />
        ) : (
          <Icon name={icon} size={size * 0.45} color={foreground} />
        )}
      </View>
      {hasCaption && (
        <AppText size="caption" numberOfLines={2} style={styles.caption}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 6 },
  captionedButton: { flex: 1 },
  disabled: { opacity: 0.4 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  rotated: { transform: [{ rotate: '135deg' }] },
  caption: { textAlign: 'center' },
});
