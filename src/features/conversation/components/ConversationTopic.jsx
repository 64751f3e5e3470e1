import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import UserText from '../../../components/UserText';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** A line below the header: an email thread's subject, or the address that a live chat visitor typed. */
export default function ConversationTopic({ conversation: { subject, visitorEmail } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!subject && !visitorEmail) {
    return null;
  }
  return (
    <View style={[styles.topic, { backgroundColor: colors.surface }]}>
      <Icon name="mail-outline" size={16} color="textSecondary" />
      <UserText selectable size="label" weight="medium" numberOfLines={2}>
        {subject || t('channelMessages.unverifiedEmail', { address: visitorEmail })}
      </UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  topic: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
  },
});
