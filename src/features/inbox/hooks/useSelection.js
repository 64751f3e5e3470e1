import { canManageConversation } from '@dostika/domain/conversationRules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { playSelectionHaptic } from '../../../components/haptics';
import { useStableValue } from '../../../hooks/useStableValue';
import { useToast } from '../../../hooks/useToast';
import { selectInboxView } from '../../../store/inbox/inboxSlice';
import { selectSessionUser } from '../../../store/session/sessionSlice';

const MAX_SELECTED_COUNT = 50;

function isSelectable(user, conversation) {
  return conversation.status !== 'closed' && canManageConversation(user, conversation);
}

/** The Inbox's selection. It ends with a change of view or screen, and omits rows that have left `conversations`. */
export function useSelection(conversations) {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useSelector(selectSessionUser);
  const view = useSelector(selectInboxView);
  const [selection, setSelection] = useState(null);
  const selectedConversations =
    selection?.view === view ? conversations.filter(({ id }) => selection.ids.includes(id)) : [];
  // `toggleConversation` is a prop of every row, so a new message must not change its identity.
  const selectedIds = useStableValue(selectedConversations.map(({ id }) => id).sort());

  const clearSelection = useCallback(() => setSelection(null), []);
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  const toggleConversation = useCallback(
    (conversation) => {
      if (selectedIds.includes(conversation.id)) {
        setSelection({ view, ids: selectedIds.filter((id) => id !== conversation.id) });
      } else if (!isSelectable(user, conversation)) {
        const text = conversation.status === 'closed' ? t('errors.conversation-closed') : t('selection.notYours');
        showToast(text, { isError: true });
      } else if (selectedIds.length === MAX_SELECTED_COUNT) {
        showToast(t('selection.limit', { limit: MAX_SELECTED_COUNT }), { isError: true });
      } else {
        playSelectionHaptic();
        setSelection({ view, ids: [...selectedIds, conversation.id] });
      }
    },
    [t, showToast, user, view, selectedIds],
  );

  function selectAll() {
    const ids = conversations.filter((conversation) => isSelectable(user, conversation)).map(({ id }) => id);
    setSelection({ view, ids: ids.slice(0, MAX_SELECTED_COUNT) });
  }

  return { selectedConversations, selectedIds, toggleConversation, selectAll, clearSelection };
}
