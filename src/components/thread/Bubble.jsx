import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTextDirection } from '../../i18n/textDirection';
import { useFormatters } from '../../i18n/useFormatters';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import { LongPressContext } from '../LongPressContext';
import Touchable from '../Touchable';
import { BUBBLE_PADDING, BUBBLE_WIDTH_PERCENTAGE } from './bubbleMetrics';
import { BUBBLE_PALETTES } from './bubblePalettes';
import DeliveryStatusIcon from './DeliveryStatusIcon';
import FormattedText from './FormattedText';

const FIGURE_SPACE = '\u2007';
// The time is set in 11 points and the spacer in 15.
const SPACES_PER_TIME_CHARACTER = 0.75;
const STATUS_ICON_SPACES = 2;
const TYPES_WITH_CONTROLS = ['location', 'contactCards', 'storyReply', 'storyMention', 'sharedLink'];

function hasControls({ type, attachments, email, referral }) {
  return attachments?.length > 0 || Boolean(email || referral) || TYPES_WITH_CONTROLS.includes(type);
}

// Non-breaking spaces reserve room for the time at the end of the last line, and wrap when there is none.
function createTimeSpacer(timeText, hasStatus) {
  const spaceCount = Math.ceil(timeText.length * SPACES_PER_TIME_CHARACTER) + (hasStatus ? STATUS_ICON_SPACES : 0);
  return ` ${FIGURE_SPACE.repeat(spaceCount)}`;
}

/** Shows `children`, then `text`, then the message's time and delivery status, then `footer` from edge to edge. */
export default function Bubble({ message, text, footer, isFirstInGroup, onLongPress, onOpenUrl, children }) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const { formatTime } = useFormatters();
  const palette = BUBBLE_PALETTES[message.direction];
  const isIncoming = message.direction === 'in';
  const hasStatus = message.direction === 'out' || Boolean(message.isInOutbox);
  const timeText = message.editedAt ? t('thread.editedTime', { time: formatTime(message.at) }) : formatTime(message.at);
  const isTimeInline = Boolean(text) && !footer && getTextDirection(text) === direction;
  const openMenu = () => onLongPress(message);
  // A screen reader cannot reach the controls within an accessible element, so there the time opens the menu.
  const isAccessible = !hasControls(message);
  const menuButtonProps = {
    role: 'button',
    'aria-label': t('common.labelledValue', { label: t('thread.messageActions'), value: timeText }),
    onPress: openMenu,
  };

  return (
    <Touchable
      role="article"
      accessible={isAccessible}
      accessibilityActions={[{ name: 'longpress', label: t('thread.messageActions') }]}
      style={[
        styles.bubble,
        isIncoming ? styles.incoming : styles.outgoing,
        isFirstInGroup && (isIncoming ? styles.firstIncoming : styles.firstOutgoing),
        message.direction === 'internal' && [styles.internal, { borderColor: colors.warningBorder }],
        !(isIncoming && message.type === 'sticker') && { backgroundColor: colors[palette.background] },
      ]}
      onAccessibilityAction={openMenu}
      onLongPress={openMenu}
    >
      <LongPressContext value={openMenu}>{children}</LongPressContext>
      {Boolean(text) && (
        <FormattedText
          text={text}
          mentions={message.mentions}
          suffix={isTimeInline && createTimeSpacer(timeText, hasStatus)}
          color={palette.text}
          linkColor={palette.accent}
          onOpenUrl={onOpenUrl}
        />
      )}
      <View style={[styles.meta, isTimeInline && styles.inlineMeta]}>
        <AppText size="micro" color={palette.meta} {...(!isAccessible && menuButtonProps)}>
          {timeText}
        </AppText>
        {hasStatus && (
          <DeliveryStatusIcon
            deliveryStatus={message.deliveryStatus}
            color={palette.meta}
            readColor="outgoingReadTick"
          />
        )}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: `${BUBBLE_WIDTH_PERCENTAGE}%`,
    gap: SPACING.xs,
    paddingHorizontal: BUBBLE_PADDING,
    paddingVertical: 6,
    borderRadius: RADII.md,
  },
  incoming: { alignSelf: 'flex-start' },
  outgoing: { alignSelf: 'flex-end' },
  firstIncoming: { borderTopStartRadius: 3 },
  firstOutgoing: { borderTopEndRadius: 3 },
  internal: { borderWidth: 1, paddingHorizontal: BUBBLE_PADDING - 1 },
  meta: { alignSelf: 'flex-end', flexDirection: 'row', alignItems: 'center', gap: 3 },
  footer: { marginHorizontal: -BUBBLE_PADDING, marginBottom: -6 },
  inlineMeta: { position: 'absolute', end: BUBBLE_PADDING, bottom: 5 },
});
