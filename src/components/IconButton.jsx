import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, size, onPress, children }) {
  return (
    <Touchable hasHighlight aria-label={label} style={styles.button} onPress={() => onPress()}>
      <Icon name={icon} color={color} size={size} />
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
