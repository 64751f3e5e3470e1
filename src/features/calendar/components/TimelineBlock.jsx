import { isTaskOverdue } from '@dostika/domain/calendarItems';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinLabels } from '../../../components/joinLabels';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { useFormatters } from '../../../i18n/useFormatters';
import { TONES } from '../../../theme/colors';
import { RADII, SPACING, TEXT_SIZES } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { formatItemTime } from '../itemLabels';
import { convertMinutesToHeight } from '../timelineMetrics';

const PADDING = 3;

function getTone(item, now) {
  if (item.kind === 'appointment') {
    return 'accent';
  }
  if (item.done) {
    return 'neutral';
  }
  return isTaskOverdue(item, now) ? 'danger' : 'info';
}

// A week's column is narrower than many words, which wrapping would break. Each word gets a line, and an ellipsis.
function splitIntoLines(title, lineCount) {
  const titleWords = title.split(/\s+/);
  return [...titleWords.slice(0, lineCount - 1), titleWords.slice(lineCount - 1).join(' ')].filter(Boolean);
}

/** One block of `layOutDay`. With `isCompact` it shows only the title. */
export default function TimelineBlock({ block, now, isCompact }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { item, startMinute, endMinute, columnIndex, columnCount } = block;
  const { foreground, container } = TONES[getTone(item, now)];
  const height = convertMinutesToHeight(endMinute - startMinute);
  const size = isCompact ? 'micro' : 'label';
  const lineCount = Math.floor((height - 2 * PADDING) / TEXT_SIZES[size].lineHeight);
  // A shared column of the week view fits only two letters a line.
  const titleLines = isCompact ? splitIntoLines(item.title, columnCount > 1 ? 1 : lineCount) : [item.title];
  const details = joinLabels([
    item.done && t('calendar.done'),
    isTaskOverdue(item, now) && t('calendar.overdue'),
    formatItemTime(formatters, item, { now, shouldShowDay: isCompact }),
    item.contactName,
  ]);
  const frame = {
    top: convertMinutesToHeight(startMinute),
    height,
    start: `${(100 * columnIndex) / columnCount}%`,
    width: `${100 / columnCount}%`,
  };

  return (
    <Touchable
      aria-label={joinLabels([item.title, details])}
      style={[styles.frame, frame]}
      onPress={() => navigation.navigate('CalendarItem', { itemId: item.id })}
    >
      <View
        style={[
          styles.block,
          !isCompact && styles.wideBlock,
          { backgroundColor: colors[container], borderColor: colors[foreground] },
        ]}
      >
        {titleLines.map((line, index) => (
          <UserText
            key={index}
            size={size}
            weight="medium"
            color={foreground}
            numberOfLines={isCompact ? 1 : lineCount - 1}
          >
            {line}
          </UserText>
        ))}
        {!isCompact && (
          <UserText size="caption" color={foreground} numberOfLines={1}>
            {details}
          </UserText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', padding: 1 },
  block: { flex: 1, padding: PADDING, borderRadius: RADII.sm, overflow: 'hidden' },
  wideBlock: { paddingHorizontal: SPACING.sm, borderStartWidth: 3 },
});
