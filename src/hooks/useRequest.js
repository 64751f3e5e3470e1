import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { convertToRequestError } from '../services/RequestError';
import { selectIsOnline } from '../store/device/deviceSlice';
import { useStableValue } from './useStableValue';

/**
 * Dispatches the thunk `createRequest(input)` when `input` changes or the connection returns, and ignores a response
 * to an earlier input. Returns `{ result, lastResult, status, error, retryLoad }`, with the statuses of `useListener`.
 * `lastResult` is the previous input's result until the current input has a response.
 */
export function useRequest(createRequest, input) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const stableInput = useStableValue(input);
  const [attemptCount, setAttemptCount] = useState(0);
  const [response, setResponse] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    function storeResponse(fields) {
      if (isCurrent) {
        setResponse({ input: stableInput, ...fields });
      }
    }
    if (isOnline) {
      dispatch(createRequest(stableInput)).then(
        (result) => storeResponse({ status: 'ready', result }),
        (error) => storeResponse({ status: 'error', error: convertToRequestError(error) }),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createRequest, stableInput, isOnline, attemptCount]);

  // A result stays on screen while it is fetched again.
  const retryLoad = useCallback(() => {
    setResponse((current) => (current?.error ? null : current));
    setAttemptCount((count) => count + 1);
  }, []);

  const pendingState = { status: isOnline ? 'loading' : 'offline' };
  const { status, result, error = null } = response?.input === stableInput ? response : pendingState;
  return { status, result, lastResult: response?.result, error, retryLoad };
}
