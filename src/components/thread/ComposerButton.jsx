import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import Touchable from '../Touchable';

const DOUBLE_TAP_MS = 400;

/** With `ignoresDoubleTap`, the button does not take the second tap that was meant for the action before it. */
export default function ComposerButton({ icon, label, size, isNote, isDisabled, ignoresDoubleTap = false, onPress }) {
  const { colors } = useTheme();
  const [unlockedIcon, setUnlockedIcon] = useState(null);
  const enabledColor = isNote ? colors.warning : colors.primary;

  useEffect(() => {
    if (!ignoresDoubleTap) {
      return undefined;
    }
    const timer = setTimeout(() => setUnlockedIcon(icon), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setUnlockedIcon(null);
    };
  }, [icon, ignoresDoubleTap]);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || (ignoresDoubleTap && unlockedIcon !== icon)}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: isDisabled ? colors.incomingBubble : enabledColor },
      ]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'textSecondary' : 'onPrimary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
