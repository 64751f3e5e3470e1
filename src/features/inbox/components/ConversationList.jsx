import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import CloseConversationSheet from '../../../components/CloseConversationSheet';
import QueryList from '../../../components/QueryList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCloseConversation } from '../../../hooks/useCloseConversation';
import { useNow } from '../../../hooks/useNow';
import { takeOverConversation } from '../../../store/conversations/conversationThunks';
import { selectInboxView } from '../../../store/inbox/inboxSlice';
import { useInboxEmptyState } from '../hooks/useInboxEmptyState';
import ConversationRow from './ConversationRow';

export default function ConversationList({ query, selection }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const view = useSelector(selectInboxView);
  const emptyState = useInboxEmptyState();
  const now = useNow();
  const [closingConversation, setClosingConversation] = useState(null);
  const closeAction = useCloseConversation(closingConversation, () => setClosingConversation(null));

  const openConversation = useCallback(
    ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
    [navigation],
  );
  const [takeOverId, setTakeOverId] = useState(null);
  const takeOver = useAsyncAction(async ({ id }) => {
    setTakeOverId(id);
    await dispatch(takeOverConversation(id));
    if (navigation.isFocused()) {
      navigation.navigate('Conversation', { conversationId: id, shouldFocusComposer: true });
    }
  });

  function renderRow({ item }) {
    return (
      <ConversationRow
        conversation={item}
        tab={view.tab}
        now={now}
        isSelecting={selection.selectedIds.length > 0}
        isSelected={selection.selectedIds.includes(item.id)}
        isTakingOver={takeOver.isPending && item.id === takeOverId}
        onToggle={selection.toggleConversation}
        onOpen={openConversation}
        onTakeOver={takeOver.runAction}
        onClose={setClosingConversation}
      />
    );
  }

  return (
    <>
      <QueryList
        key={JSON.stringify(view)}
        aria-label={t('inbox.conversations')}
        query={query}
        emptyState={emptyState}
        renderItem={renderRow}
      />
      {closingConversation && (
        <CloseConversationSheet action={closeAction} onClose={() => setClosingConversation(null)} />
      )}
    </>
  );
}
