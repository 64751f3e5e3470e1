import { useDispatch, useSelector } from 'react-redux';

import { playSelectionHaptic } from '../../../components/haptics';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCallContact } from '../../../hooks/useCallContact';
import { setTaskDone } from '../../../store/calendar/calendarThunks';
import { selectDocument } from '../../../store/documents/documentSelectors';

/** Returns `toggleDone`, and `callContact` when the item or its contact has a phone number. */
export function useItemActions(item) {
  const dispatch = useDispatch();
  const startCall = useCallContact();
  const contact = useSelector((state) => selectDocument(state, 'contacts', item.contactId));
  const phones = item.callbackNumber ? [item.callbackNumber] : (contact?.phones ?? []);
  const { runAction: toggleDone } = useAsyncAction(() => {
    playSelectionHaptic();
    return dispatch(setTaskDone(item, !item.done));
  });
  const callContact = () => startCall({ id: item.contactId, name: item.contactName, phones });

  return { toggleDone, callContact: phones.length > 0 ? callContact : null };
}
