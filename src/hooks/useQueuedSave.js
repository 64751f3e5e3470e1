import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from './useAsyncAction';

/** Returns the action behind a RecordForm that queues `createWrite(values)` in the outbox and leaves, with `isSaved`. */
export function useQueuedSave(createWrite) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const saving = useAsyncAction(
    async (values) => {
      if (!isSaved) {
        await dispatch(createWrite(values));
        setIsSaved(true);
      }
    },
    { isErrorInline: true },
  );

  // Queuing can finish before the next render, so leaving waits for the render that disables the form's guard.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return { ...saving, isSaved };
}
