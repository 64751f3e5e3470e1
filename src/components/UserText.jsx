import { StyleSheet, View } from 'react-native';

import { getTextDirection } from '../i18n/textDirection';
import AppText from './AppText';

/**
 * A name, message or number: it takes its own writing direction, and sits at the start of the layout's. With
 * `isParagraph`, wrapped lines start on the side of the text's own direction.
 */
export default function UserText({ children, text = children, isParagraph = false, style, ...props }) {
  // React Native mirrors `left` in a right-to-left layout.
  const textAlign = isParagraph ? 'auto' : 'left';

  return (
    <View style={[styles.line, style]}>
      <AppText textDirection={getTextDirection(text)} style={[styles.text, { textAlign }]} {...props}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
  text: { flexShrink: 1 },
});
