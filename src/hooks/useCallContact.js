import { useDispatch } from 'react-redux';

import { numberChoicesChanged } from '../store/calls/callsSlice';
import { startCall } from '../store/calls/callThunks';
import { useAsyncAction } from './useAsyncAction';

/**
 * Returns a function that calls `{ id?, name?, phones }` on the user's extension, or says why it cannot. With several
 * `phones`, it first asks which one.
 */
export function useCallContact() {
  const dispatch = useDispatch();

  const { runAction } = useAsyncAction(({ id, name, phones }) => {
    const recipients = phones.map((number) => ({ number, contactId: id ?? null, contactName: name ?? '' }));
    return dispatch(recipients.length === 1 ? startCall(recipients[0]) : numberChoicesChanged(recipients));
  });
  return runAction;
}
