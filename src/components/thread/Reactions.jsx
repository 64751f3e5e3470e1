import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';

/** The emoji that overlap the bottom edge of a message's bubble. */
export default function Reactions({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const emojis = message.reactions.map(({ emoji }) => emoji).filter(Boolean);
  if (emojis.length === 0) {
    return null;
  }
  const text = [...new Set(emojis), emojis.length > 1 && emojis.length].filter(Boolean).join(' ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.labelledValue', { label: t('thread.reactions'), value: text })}
      style={[
        styles.pill,
        message.direction === 'in' ? styles.incoming : styles.outgoing,
        { backgroundColor: colors.incomingBubble, borderColor: colors.threadBackground },
      ]}
    >
      <AppText color="textPrimary">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginTop: -5,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
  incoming: { alignSelf: 'flex-start' },
  outgoing: { alignSelf: 'flex-end' },
});
