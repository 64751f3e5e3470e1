import { StyleSheet, View } from 'react-native';

import { getTextDirection } from '../i18n/textDirection';
import AppText from './AppText';

/** A name, message or number: it takes its own writing direction, and sits at the start of the layout's. */
export default function UserText({ children, text = children, style, ...props }) {
  return (
    <View style={[styles.line, style]}>
      <AppText textDirection={getTextDirection(text)} style={styles.text} {...props}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1 },
  text: { flexShrink: 1 },
});
