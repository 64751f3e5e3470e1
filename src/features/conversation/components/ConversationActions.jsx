import { canManageConversation } from '@dostika/domain/conversationRules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import CloseConversationSheet from '../../../components/CloseConversationSheet';
import IconButton from '../../../components/IconButton';
import { useCloseConversation } from '../../../hooks/useCloseConversation';
import { selectSessionUser } from '../../../store/session/sessionSlice';
import TransferSheet from './TransferSheet';

/** The header's buttons and the sheets that they open. */
export default function ConversationActions({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage =
    canManageConversation(useSelector(selectSessionUser), conversation) && conversation.status !== 'closed';
  const [isTransferring, setIsTransferring] = useState(false);
  // The sheet covers the thread, so a message that arrives while it is open counts as unseen.
  const [closingConversation, setClosingConversation] = useState(null);

  function closeSheets() {
    setIsTransferring(false);
    setClosingConversation(null);
  }

  function leaveConversation() {
    closeSheets();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }
  const closeAction = useCloseConversation(closingConversation, leaveConversation);

  return (
    <>
      {canManage && (
        <IconButton icon="arrow-redo-outline" label={t('transfer.title')} onPress={() => setIsTransferring(true)} />
      )}
      {canManage && (
        <IconButton
          icon="checkmark-circle-outline"
          label={t('close.title')}
          onPress={() => setClosingConversation(conversation)}
        />
      )}
      {isTransferring && (
        <TransferSheet conversation={conversation} onTransferred={leaveConversation} onClose={closeSheets} />
      )}
      {closingConversation && <CloseConversationSheet action={closeAction} onClose={closeSheets} />}
    </>
  );
}
