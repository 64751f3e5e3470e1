import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the rest of a screen, and ends above the keyboard. Its children add the bottom inset as usual. */
export default function KeyboardAvoidingArea({ children }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  // The library reports the height as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({ height: Math.max(0, -keyboardOffset.value - bottomInset) }));

  return (
    <View style={styles.area}>
      {children}
      <Animated.View style={spacerStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
