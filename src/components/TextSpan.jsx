import { StyleSheet, Text } from 'react-native';

import { getFont, MONOSPACE_FONT, SYSTEM_FONTS } from '../theme/fonts';
import { useTheme } from '../theme/useTheme';

function getSpanStyle(styleNames, textDirection) {
  const weight = styleNames.includes('bold') ? 'bold' : 'regular';
  return [
    // The bundled font has no italic face.
    styleNames.includes('italic') ? [SYSTEM_FONTS[weight], styles.italic] : getFont(weight, textDirection),
    styleNames.includes('strikethrough') && styles.strikethrough,
    styleNames.includes('monospace') && MONOSPACE_FONT,
  ];
}

/** A part of an AppText. `span` is `{ text, styles, url?, isMention? }`. */
export default function TextSpan({ span, textDirection, linkColor, onOpenUrl }) {
  const { colors } = useTheme();
  if (!span.url && span.styles.length === 0) {
    return span.text;
  }
  const linkProps = span.url && { role: 'link', onPress: () => onOpenUrl(span.url) };
  return (
    <Text
      style={[
        getSpanStyle(span.styles, textDirection),
        span.url && styles.link,
        (span.url || span.isMention) && { color: colors[linkColor] },
      ]}
      {...linkProps}
    >
      {span.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
});
