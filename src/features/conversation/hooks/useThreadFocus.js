import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useToast } from '../../../hooks/useToast';
import { selectIsOnline } from '../../../store/device/deviceSlice';
import { selectDocument } from '../../../store/documents/documentSelectors';

/**
 * Decides where a requested message is shown. `latestFocus` is set when it is among the rows of `thread`; `anchor`,
 * which is `{ focus, at }`, when it is older and needs an anchored thread.
 */
export function useThreadFocus(collectionPath, thread, initialMessageId) {
  const { t } = useTranslation();
  const store = useStore();
  const showToast = useToast();
  const [focus, setFocus] = useState(initialMessageId ? { messageId: initialMessageId } : null);
  const [latestFocus, setLatestFocus] = useState(null);
  const { document: focusedMessage } = useLiveDocument(collectionPath, focus?.messageId);

  const isUnresolved = focus !== null && focus !== latestFocus && thread.status !== 'loading';
  if (isUnresolved && thread.rows.some(({ message }) => message.id === focus.messageId)) {
    setLatestFocus(focus);
  }

  // Sending returns to the newest messages.
  const newestMessage = thread.rows.at(-1)?.message;
  const unsentId = newestMessage?.isInOutbox ? newestMessage.id : null;
  const [knownUnsentId, setKnownUnsentId] = useState(unsentId);
  if (unsentId !== null && unsentId !== knownUnsentId) {
    setKnownUnsentId(unsentId);
    setFocus(null);
  }

  const showMessage = useCallback(
    (messageId) => {
      const state = store.getState();
      if (selectIsOnline(state) || selectDocument(state, collectionPath, messageId)) {
        setFocus({ messageId });
      } else {
        showToast(t('errors.offline'), { isError: true });
      }
    },
    [store, collectionPath, showToast, t],
  );

  return {
    latestFocus: focus === latestFocus ? focus : null,
    anchor: isUnresolved && focusedMessage ? { focus, at: focusedMessage.at } : null,
    showMessage,
    showNewest: () => setFocus(null),
  };
}
