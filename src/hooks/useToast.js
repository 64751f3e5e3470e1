import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { toastShown } from '../store/toast/toastSlice';

/** Returns `showToast(text, { isError })`. */
export function useToast() {
  const dispatch = useDispatch();
  return useCallback((text, options) => dispatch(toastShown({ text, ...options })), [dispatch]);
}
