import { useNavigation } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { playSuccessHaptic } from '../components/haptics';
import { useAsyncAction } from './useAsyncAction';
import { usePlatformAdapters } from './usePlatformAdapters';

function pickChangedFields(initialFields, fields) {
  return Object.fromEntries(Object.entries(fields).filter(([name, value]) => !isDeepEqual(value, initialFields[name])));
}

/**
 * Returns the action behind RecordForm. Without `recordId` it dispatches `createRecord(id, fields)` and opens
 * `getDetailRoute(id)`. Otherwise it dispatches `updateRecord(id, changes)` with only the fields that differ from those
 * that the form opened with, so that a teammate's concurrent edit of another field is kept.
 */
export function useSaveRecord({ recordId, initialFields, createRecord, updateRecord, getDetailRoute }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { generateId } = usePlatformAdapters();
  const [newId] = useState(() => generateId());
  const [openingFields] = useState(initialFields);

  function leaveForm() {
    if (recordId) {
      navigation.goBack();
    } else {
      const { name, params } = getDetailRoute(newId);
      navigation.replace(name, params);
    }
  }

  return useAsyncAction(
    async (fields) => {
      await dispatch(
        recordId ? updateRecord(recordId, pickChangedFields(openingFields, fields)) : createRecord(newId, fields),
      );
      playSuccessHaptic();
      if (navigation.isFocused()) {
        leaveForm();
      }
    },
    { isErrorInline: true },
  );
}
