import { useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { LongPressContext } from './LongPressContext';

/** A Pressable that shows the press: by fading, or with `hasHighlight` by tinting its background. */
export default function Touchable({ hasHighlight = false, style, ...props }) {
  const { colors } = useTheme();
  const inheritedLongPress = useContext(LongPressContext);
  const pressedStyle = hasHighlight ? { backgroundColor: colors.pressed } : styles.faded;

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      onLongPress={inheritedLongPress}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.65 },
});
