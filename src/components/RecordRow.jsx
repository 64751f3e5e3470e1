import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import HighlightedText from './HighlightedText';
import Touchable from './Touchable';

/** A row of a record list or a search result, with what matches `terms` highlighted. */
export default function RecordRow({ leading, title, subtitle, terms, trailing, titleLineCount = 1, onPress }) {
  return (
    <Touchable hasHighlight style={styles.row} onPress={() => onPress()}>
      {leading}
      <View style={styles.lines}>
        <HighlightedText text={title} terms={terms} size="title" weight="medium" numberOfLines={titleLineCount} />
        {Boolean(subtitle) && (
          <HighlightedText text={subtitle} terms={terms} size="label" color="textSecondary" numberOfLines={1} />
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  lines: { flex: 1, gap: 2 },
});
