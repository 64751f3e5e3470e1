import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { playErrorHaptic } from '../components/haptics';
import { reportError } from '../services/reportError';
import { convertToRequestError } from '../services/RequestError';
import { useErrorText } from './useErrorText';
import { useToast } from './useToast';

/**
 * Wraps a user's action: `runAction` keeps its identity, ignores calls while one is pending, and never rejects.
 * A failure appears as a toast, or with `isErrorInline` only as `errorText`, for a form to show.
 */
export function useAsyncAction(performAction, { isErrorInline = false } = {}) {
  const getErrorText = useErrorText();
  const showToast = useToast();
  const [state, setState] = useState({ isPending: false, error: null });
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(true);
  const performActionRef = useRef(performAction);

  const onCommitRef = useRef(null);

  useLayoutEffect(() => () => onCommitRef.current?.(), [state]);

  useLayoutEffect(() => {
    performActionRef.current = performAction;
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  });

  const runAction = useCallback(
    async (...actionArguments) => {
      if (isPendingRef.current) {
        return;
      }
      isPendingRef.current = true;
      setState({ isPending: true, error: null });
      // A form's LeaveFormGuard must have rendered as inactive before the action navigates.
      if (isErrorInline && isMountedRef.current) {
        await new Promise((resolve) => {
          onCommitRef.current = resolve;
        });
      }
      try {
        await performActionRef.current(...actionArguments);
        setState({ isPending: false, error: null });
      } catch (thrownError) {
        const error = convertToRequestError(thrownError);
        if (error.reason === 'unknown') {
          reportError(thrownError);
        }
        // A form that the user has already left cannot show its error.
        if (!isErrorInline || !isMountedRef.current) {
          showToast(getErrorText(error), { isError: true });
        }
        playErrorHaptic();
        setState({ isPending: false, error });
      } finally {
        isPendingRef.current = false;
      }
    },
    [isErrorInline, showToast, getErrorText],
  );

  return { ...state, errorText: state.error && getErrorText(state.error), runAction };
}
