import { StyleSheet } from 'react-native';

import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

const EDGE_INSET = 20;

/** A screen's main action. A screen without the tab bar passes its safe area's `bottomInset`. */
export default function FloatingButton({ icon, label, bottomInset = 0, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { bottom: EDGE_INSET + bottomInset, backgroundColor: colors.primary, boxShadow: `0 4px 12px ${colors.shadow}` },
      ]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={26} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: EDGE_INSET,
    width: 60,
    height: 60,
    borderRadius: RADII.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
