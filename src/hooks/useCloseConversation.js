import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { playSuccessHaptic } from '../components/haptics';
import { closeConversation } from '../store/conversations/conversationThunks';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/**
 * Returns the action behind CloseConversationSheet. `conversation` is the version that the user last saw.
 * `onUnseenMessage` runs when the customer has written, or a reply has failed, since.
 */
export function useCloseConversation(conversation, onClosed, { onUnseenMessage = onClosed } = {}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  return useAsyncAction(async (tag) => {
    try {
      await dispatch(closeConversation(conversation, tag));
    } catch (error) {
      if (['unseen-message', 'unseen-failure'].includes(error.reason)) {
        onUnseenMessage();
      }
      throw error;
    }
    playSuccessHaptic();
    showToast(t('close.done'));
    onClosed();
  });
}
