import { canManageConversation } from '@dostika/domain/conversationRules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import ActionSheet from '../../../components/ActionSheet';
import CloseConversationSheet from '../../../components/CloseConversationSheet';
import IconButton from '../../../components/IconButton';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCloseConversation } from '../../../hooks/useCloseConversation';
import { useToast } from '../../../hooks/useToast';
import { releaseConversation } from '../../../store/conversations/conversationThunks';
import { selectSessionUser } from '../../../store/session/sessionSlice';
import ConversationTransferSheet from './ConversationTransferSheet';

/** The header's buttons and the sheets that they open. */
export default function ConversationActions({ conversation, lastSeenMessageId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { id: conversationId, contactId, status } = conversation;
  const canManage = canManageConversation(useSelector(selectSessionUser), conversation) && status !== 'closed';
  const [openSheet, setOpenSheet] = useState(null);
  // The sheet covers the thread, so a message that arrives while it is open counts as unseen.
  const [closingConversation, setClosingConversation] = useState(null);

  function closeSheets() {
    setOpenSheet(null);
    setClosingConversation(null);
  }

  function leaveConversation() {
    closeSheets();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }
  const closeAction = useCloseConversation(closingConversation, leaveConversation, { onUnseenMessage: closeSheets });
  const release = useAsyncAction(async () => {
    await dispatch(releaseConversation(conversationId));
    showToast(t('conversation.released'));
    leaveConversation();
  });

  const menuActions = [
    canManage && { label: t('transfer.title'), icon: 'arrow-redo-outline', onPress: () => setOpenSheet('transfer') },
    canManage &&
      status === 'assigned' && {
        label: t('conversation.release'),
        icon: 'file-tray-outline',
        onPress: release.runAction,
      },
    contactId && {
      label: t('conversation.viewContact'),
      icon: 'person-outline',
      onPress: () => navigation.navigate('Contact', { contactId }),
    },
    {
      label: t('conversation.createTicket'),
      icon: 'ticket-outline',
      onPress: () => navigation.navigate('TicketForm', { contactId: contactId ?? undefined, conversationId }),
    },
    {
      label: t('calendar.add'),
      icon: 'calendar-outline',
      onPress: () => navigation.navigate('CalendarItemForm', { contactId, contactName: conversation.contactName }),
    },
  ];
  return (
    <>
      {canManage && (
        <IconButton
          icon="checkmark-circle-outline"
          label={t('close.title')}
          onPress={() => setClosingConversation({ ...conversation, lastInboundMessageId: lastSeenMessageId })}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        size={20}
        label={t('common.moreOptions')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <ActionSheet actions={menuActions} onClose={closeSheets} />}
      {openSheet === 'transfer' && (
        <ConversationTransferSheet
          conversation={conversation}
          onTransferred={leaveConversation}
          onClose={closeSheets}
        />
      )}
      {closingConversation && <CloseConversationSheet action={closeAction} onClose={closeSheets} />}
    </>
  );
}
