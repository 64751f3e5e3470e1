import { splitMentions } from '@dostika/domain/mentions';

import { getTextDirection } from '../../i18n/textDirection';
import AppText from '../AppText';
import TextSpan from '../TextSpan';
import { parseFormattedText } from './parseFormattedText';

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
  const textDirection = getTextDirection(text);

  return (
    <AppText size="message" color={color} textDirection={textDirection}>
      {parseSpans(text, mentions).map((span, index) => (
        <TextSpan key={index} span={span} textDirection={textDirection} linkColor={linkColor} onOpenUrl={onOpenUrl} />
      ))}
      {suffix}
    </AppText>
  );
}
