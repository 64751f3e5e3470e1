import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useScreenSize } from '../theme/useScreenSize';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'accentContainer', foreground: 'accentText' },
  neutral: { background: 'surface', foreground: 'textPrimary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  text: { foreground: 'accentText' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isPending = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();
  const isText = variant === 'text';
  const disabledVariant = { background: isText ? undefined : 'surface', foreground: 'textSecondary' };
  const { background, foreground } = isDisabled ? disabledVariant : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      style={[
        styles.button,
        isNarrow && styles.narrowButton,
        isText && styles.textButton,
        { backgroundColor: colors[background] },
        style,
      ]}
      onPress={() => onPress()}
    >
      {isPending && <ActivityIndicator color={colors[foreground]} />}
      {!isPending && icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        size={isText ? 'body' : 'title'}
        weight={isText ? 'medium' : 'semibold'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  narrowButton: { paddingHorizontal: SPACING.lg },
  textButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
