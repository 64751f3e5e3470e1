import { getMessagesPath } from '@dostika/domain/messages';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '../../../../components/IconButton';
import ComposerFrame from '../../../../components/thread/ComposerFrame';
import { removeFormatting } from '../../../../components/thread/parseFormattedText';
import Touchable from '../../../../components/Touchable';
import UserText from '../../../../components/UserText';
import { selectDraft } from '../../../../store/drafts/draftsSlice';
import { MIN_TOUCH_SIZE } from '../../../../theme/metrics';

/** The composer of an email conversation. It shows the draft and opens the editor. */
export default function EmailReplyBar({ conversation: { id: conversationId }, onWriteNote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftText = useSelector((state) => selectDraft(state, getMessagesPath(conversationId)));
  const openEditor = () => navigation.navigate('EmailReply', { conversationId });

  return (
    <ComposerFrame action={{ icon: 'arrow-undo', label: t('email.replyByEmail'), onPress: openEditor }}>
      <Touchable style={styles.field} onPress={openEditor}>
        <UserText size="title" color={draftText ? 'textPrimary' : 'textSecondary'} numberOfLines={1}>
          {removeFormatting(draftText) || t('conversation.replyPlaceholder')}
        </UserText>
      </Touchable>
      <IconButton
        icon="lock-closed-outline"
        size={21}
        color="textSecondary"
        label={t('internalNotes.add')}
        onPress={onWriteNote}
      />
    </ComposerFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingStart: 14 },
});
