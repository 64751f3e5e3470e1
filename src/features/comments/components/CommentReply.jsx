import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BubbleLabel from '../../../components/thread/BubbleLabel';
import UserText from '../../../components/UserText';
import { useUserName } from '../../../hooks/useUserName';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function CommentReply({ reply: { visibility, body, sentById, isConfirmed } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = useUserName(sentById);

  return (
    <View style={[styles.reply, { borderColor: colors.primary }]}>
      <BubbleLabel text={t(`comments.repliedBy.${visibility}`, { name })} color="accentText" />
      <UserText isParagraph>{body}</UserText>
      {!isConfirmed && <BubbleLabel icon="time-outline" text={t('comments.unconfirmed')} color="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { marginTop: SPACING.xs, paddingStart: SPACING.sm, borderStartWidth: 3 },
});
