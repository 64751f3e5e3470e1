import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getTextDirection } from '../../i18n/textDirection';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import Attachment from '../attachments/Attachment';
import Icon from '../Icon';
import FormattedText from '../thread/FormattedText';
import { useBubbleContentWidth } from '../thread/useBubbleContentWidth';
import TemplateButtons from './TemplateButtons';

const HEADER_ASPECT_RATIO = 1.91;
const CARD_WIDTH_FRACTION = 0.78;
const PLACEHOLDER_ICONS = { image: 'image-outline', video: 'videocam-outline', document: 'document-outline' };

function TemplateHeader({ header, attachments, palette }) {
  const { colors } = useTheme();
  if (header.type === 'text') {
    return (
      <AppText size="message" weight="bold" color={palette.text} textDirection={getTextDirection(header.text)}>
        {header.text}
      </AppText>
    );
  }
  const attachment = attachments.find(({ id }) => id === header.attachmentId);
  if (attachment) {
    return (
      <Attachment key={attachment.id} attachment={attachment} palette={palette} aspectRatio={HEADER_ASPECT_RATIO} />
    );
  }
  return (
    <View style={[styles.placeholder, { backgroundColor: colors[palette.inset] }]}>
      <Icon name={PLACEHOLDER_ICONS[header.type] ?? 'location-outline'} size={36} color={palette.meta} />
    </View>
  );
}

/** A rendered template without its own buttons. A media header whose file is not in `attachments` shows an icon. */
export default function TemplateContent({ content, attachments, palette, onOpenUrl }) {
  const { colors } = useTheme();
  const width = useBubbleContentWidth();
  const { header, body, footer, cards } = content;
  const textProps = { color: palette.text, linkColor: palette.accent, onOpenUrl };

  return (
    <View style={[styles.content, { width }]}>
      {header && <TemplateHeader header={header} attachments={attachments} palette={palette} />}
      <FormattedText text={body} {...textProps} />
      {Boolean(footer) && (
        <AppText size="label" color={palette.meta} textDirection={getTextDirection(footer)}>
          {footer}
        </AppText>
      )}
      {cards.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.cards}>
          {cards.map((card, index) => (
            <View
              key={index}
              style={[styles.card, { width: width * CARD_WIDTH_FRACTION, backgroundColor: colors[palette.inset] }]}
            >
              {card.header && <TemplateHeader header={card.header} attachments={attachments} palette={palette} />}
              <View style={styles.cardBody}>
                <FormattedText text={card.body} {...textProps} />
              </View>
              <TemplateButtons buttons={card.buttons} palette={palette} />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, marginTop: 3 },
  placeholder: {
    aspectRatio: HEADER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
  },
  cards: { gap: SPACING.sm },
  card: { borderRadius: RADII.sm },
  cardBody: { flexGrow: 1, padding: SPACING.sm },
});
