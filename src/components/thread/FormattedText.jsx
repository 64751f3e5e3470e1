import { splitMentions } from '@dostika/domain/mentions';
import { StyleSheet, Text } from 'react-native';

import { getTextDirection } from '../../i18n/textDirection';
import { getFont, MONOSPACE_FONT, SYSTEM_FONTS } from '../../theme/fonts';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import { parseFormattedText } from './parseFormattedText';

function getSpanStyle(styleNames, textDirection) {
  const weight = styleNames.includes('bold') ? 'bold' : 'regular';
  return [
    // The bundled font has no italic face.
    styleNames.includes('italic') ? [SYSTEM_FONTS[weight], styles.italic] : getFont(weight, textDirection),
    styleNames.includes('strikethrough') && styles.strikethrough,
    styleNames.includes('monospace') && MONOSPACE_FONT,
  ];
}

function parseSpans(text, mentions) {
  const spans = parseFormattedText(text);
  if (!mentions?.length) {
    return spans;
  }
  const names = mentions.map(({ name }) => name);
  return spans.flatMap((span) =>
    splitMentions(span.text, names).map((part) =>
      part.name ? { text: part.text, styles: [...span.styles, 'bold'], isMention: true } : { ...span, text: part.text },
    ),
  );
}

/** Message text with its formatting, links and `mentions`. `suffix` is appended unformatted. */
export default function FormattedText({ text, mentions, suffix, color, linkColor, onOpenUrl }) {
  const { colors } = useTheme();
  const textDirection = getTextDirection(text);

  function renderSpan(span, index) {
    if (!span.url && span.styles.length === 0) {
      return span.text;
    }
    const linkProps = span.url && { role: 'link', onPress: () => onOpenUrl(span.url) };
    return (
      <Text
        key={index}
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

  return (
    <AppText size="message" color={color} textDirection={textDirection}>
      {parseSpans(text, mentions).map(renderSpan)}
      {suffix}
    </AppText>
  );
}

const styles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  strikethrough: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
});
