import { useDispatch } from 'react-redux';

import { finishCall } from '../../../store/calls/callThunks';
import RoundButton from './RoundButton';

export default function HangUpButton({ callId, ...props }) {
  const dispatch = useDispatch();
  return (
    <RoundButton icon="call" variant="hangUp" onPress={() => dispatch(finishCall(callId, 'hung-up'))} {...props} />
  );
}
