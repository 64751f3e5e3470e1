import { StyleSheet, View } from 'react-native';

import { TONES } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { useScreenSize } from '../theme/useScreenSize';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A notice within a screen or form. By default it reports an error. `action` is `{ label, onPress }`. */
export default function Banner({ tone = 'danger', icon = 'alert-circle-outline', title, message, action, style }) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  const { isNarrow } = useScreenSize();
  const hasIcon = !isNarrow || !action;

  return (
    <View style={[styles.banner, { backgroundColor: colors[container] }, style]}>
      {hasIcon && <Icon name={icon} size={22} color={foreground} />}
      <View accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.text}>
        {title && <AppText weight="medium">{title}</AppText>}
        <AppText size={title ? 'label' : 'body'} color={title ? 'textSecondary' : 'textPrimary'}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable style={styles.action} onPress={() => action.onPress()}>
          <AppText weight="semibold" color={foreground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.lg,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '35%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
