import { isCallRinging } from '@dostika/domain/calls';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { reportError } from '../../../services/reportError';
import { saveCallCheckpoint } from '../../../store/calls/callRecordThunks';
import { finishCall } from '../../../store/calls/callThunks';

const CHECKPOINT_INTERVAL_MS = 10000;
const TIMEOUTS_BY_PHASE = {
  incoming: { timeoutMs: 45000, reason: 'no-answer' },
  answering: { timeoutMs: 25000, reason: 'failed' },
  dialing: { timeoutMs: 60000, reason: 'no-answer' },
  ringing: { timeoutMs: 60000, reason: 'no-answer' },
};

function getRemoteEndReason(callDocument) {
  if (!callDocument || isCallRinging(callDocument)) {
    return null;
  }
  return callDocument.status === 'missed' ? 'cancelled' : 'answered-elsewhere';
}

/** Ends a call that times out or that the server reports as over, and checkpoints a connected one. */
export function useCallSupervision(call) {
  const dispatch = useDispatch();
  const { id, phase, hasInvite } = call ?? {};
  // A call that ends before this phone has registered produces no SIP message.
  const isUnanswered = phase === 'incoming' || (phase === 'answering' && !hasInvite);
  const remoteEndReason = getRemoteEndReason(useLiveDocument('calls', isUnanswered ? id : null).document);

  useEffect(() => {
    if (remoteEndReason) {
      dispatch(finishCall(id, remoteEndReason));
    }
  }, [dispatch, id, remoteEndReason]);

  useEffect(() => {
    if (!(phase in TIMEOUTS_BY_PHASE)) {
      return undefined;
    }
    const { timeoutMs, reason } = TIMEOUTS_BY_PHASE[phase];
    const timer = setTimeout(() => dispatch(finishCall(id, reason)), timeoutMs);
    return () => clearTimeout(timer);
  }, [dispatch, id, phase]);

  useEffect(() => {
    if (phase !== 'connected') {
      return undefined;
    }
    const timer = setInterval(() => dispatch(saveCallCheckpoint()).catch(reportError), CHECKPOINT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, phase]);
}
