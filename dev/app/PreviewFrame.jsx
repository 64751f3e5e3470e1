import { I18nManager, StyleSheet, TextInput, View } from 'react-native';

// The sheet library calls this React Native method, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

/** In a browser, the `dir` attribute mirrors the layout. */
export default function PreviewFrame({ children }) {
  return (
    <View dir={I18nManager.isRTL ? 'rtl' : 'ltr'} style={styles.frame}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
