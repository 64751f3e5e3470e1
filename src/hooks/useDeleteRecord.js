import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

/** Returns the action that dispatches `createDeletion()`, confirms it and leaves the record's screen. */
export function useDeleteRecord(name, createDeletion) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  return useAsyncAction(
    async () => {
      await dispatch(createDeletion());
      showToast(t('records.deleted', { name }));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
    { isErrorInline: true },
  );
}
