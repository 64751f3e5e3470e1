import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import UserText from '../UserText';
import { describeMessage } from './messageLabels';
import { removeFormatting } from './parseFormattedText';

/** The author and first lines of a quoted `message`, within a bubble or above the composer. */
export default function Quote({ authorName, message, palette }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.quote, { backgroundColor: colors[palette.inset], borderColor: colors[palette.accent] }]}>
      <UserText size="caption" weight="medium" color={palette.accent} numberOfLines={1}>
        {authorName}
      </UserText>
      <UserText size="label" color={palette.text} numberOfLines={2}>
        {removeFormatting(describeMessage(t, message).text)}
      </UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: {
    marginTop: 3,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderStartWidth: 3,
    borderRadius: RADII.sm,
  },
});
