import { useDispatch } from 'react-redux';

import { startCall } from '../../../store/calls/callThunks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Returns a function that calls `{ number, contactId?, contactName? }` on the user's extension, or says why not. */
export function useStartCall() {
  const dispatch = useDispatch();
  return useAsyncAction((recipient) => dispatch(startCall(recipient))).runAction;
}
