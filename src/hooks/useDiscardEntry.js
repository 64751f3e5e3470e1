import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { removeOutboxEntry } from '../store/outbox/outboxThunks';
import { useAsyncAction } from './useAsyncAction';

/** `requestDiscard({ id })` asks through DiscardEntryDialog, then removes that outbox entry. */
export function useDiscardEntry() {
  const dispatch = useDispatch();
  const [entry, setEntry] = useState(null);
  const discard = useAsyncAction(async () => {
    setEntry(null);
    await dispatch(removeOutboxEntry(entry.id));
  });

  return {
    requestDiscard: setEntry,
    dialogProps: { isOpen: entry !== null, onConfirm: discard.runAction, onCancel: () => setEntry(null) },
  };
}
