import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, size, isPending = false, onPress, children }) {
  const { colors } = useTheme();

  return (
    <Touchable
      hasHighlight
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending}
      style={styles.button}
      onPress={() => onPress()}
    >
      {isPending ? <ActivityIndicator color={colors.primary} /> : <Icon name={icon} color={color} size={size} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
