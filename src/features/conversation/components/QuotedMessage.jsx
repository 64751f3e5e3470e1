import { getMessagesPath } from '@dostika/domain/messages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { describeMessage } from '../../../components/thread/messageLabels';
import { removeFormatting } from '../../../components/thread/parseFormattedText';
import UserText from '../../../components/UserText';
import { useUserName } from '../../../hooks/useUserName';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function QuotedMessage({ conversationId, quotedMessage, palette }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The loaded message reflects later edits and deletion; the stored summary stands in for an older one.
  const message =
    useSelector((state) => selectDocument(state, getMessagesPath(conversationId), quotedMessage.id)) ?? quotedMessage;
  const contactName = useSelector((state) => selectDocument(state, 'conversations', conversationId)?.contactName);
  const userName = useUserName(message.sentById);
  const customerName = (message.senderName ?? contactName) || t('common.unnamedCustomer');

  return (
    <View style={[styles.quote, { backgroundColor: colors[palette.inset], borderColor: colors[palette.accent] }]}>
      <UserText size="caption" weight="medium" color={palette.accent} numberOfLines={1}>
        {message.direction === 'in' ? customerName : userName}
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
