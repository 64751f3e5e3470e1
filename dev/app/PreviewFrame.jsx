import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

// The sheet library calls this React Native method, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

/** A browser has no I18nManager; the `dir` attribute mirrors the layout. */
export default function PreviewFrame({ layoutDirection, children }) {
  const { subscribeToDirection, getDirection } = layoutDirection.controls;
  const direction = useSyncExternalStore(subscribeToDirection, getDirection);

  // A Modal renders into the body, outside this frame.
  useEffect(() => {
    document.body.dir = direction;
  }, [direction]);

  return (
    <View dir={direction} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
