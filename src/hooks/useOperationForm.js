import { useDispatch } from 'react-redux';

import { playSuccessHaptic } from '../components/haptics';
import { useAsyncAction } from './useAsyncAction';
import { useLiveForm } from './useLiveForm';

/** A useLiveForm that dispatches `createRequest(values)`, and shows its failure as `saving.errorText`. */
export function useOperationForm({ schema, defaultValues, createRequest, onSaved }) {
  const dispatch = useDispatch();
  const { control, formState, handleSubmit } = useLiveForm(schema, defaultValues);
  const saving = useAsyncAction(
    async (values) => {
      const result = await dispatch(createRequest(values));
      playSuccessHaptic();
      onSaved(result);
    },
    { isErrorInline: true },
  );
  return { control, isDirty: formState.isDirty, saving, submitForm: handleSubmit(saving.runAction) };
}
