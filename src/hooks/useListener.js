import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOnline } from '../store/device/deviceSlice';

const RESUBSCRIBE_DELAY_MS = 15000;

function getStatus(outcome, isOnline) {
  if (outcome) {
    return outcome.error ? 'error' : 'ready';
  }
  return isOnline ? 'loading' : 'offline';
}

/**
 * Runs the thunk `watchTarget(target, { onLoad, onError })` while mounted and `target` is not null.
 * `status` is `loading` or `offline` until the server answers, then `ready` or `error`.
 */
export function useListener(watchTarget, target) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [lastOutcome, setLastOutcome] = useState(null);

  const retryLoad = useCallback(() => {
    setLastOutcome(null);
    setAttemptCount((count) => count + 1);
  }, []);

  useEffect(() => {
    if (target === null) {
      return undefined;
    }
    let isLoaded = false;
    let resubscribeTimer;
    const unsubscribe = dispatch(
      watchTarget(target, {
        onLoad() {
          if (!isLoaded) {
            isLoaded = true;
            setLastOutcome({ target, error: null });
          }
        },
        // Firestore ends a listener after an error.
        onError(error) {
          setLastOutcome({ target, error });
          resubscribeTimer = setTimeout(() => setAttemptCount(attemptCount + 1), RESUBSCRIBE_DELAY_MS);
        },
      }),
    );
    return () => {
      clearTimeout(resubscribeTimer);
      unsubscribe();
    };
  }, [dispatch, watchTarget, target, attemptCount]);

  const outcome = lastOutcome?.target === target ? lastOutcome : null;
  return { status: getStatus(outcome, isOnline), error: outcome?.error ?? null, retryLoad };
}
