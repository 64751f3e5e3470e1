import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import { playSuccessHaptic } from '../components/haptics';
import { useAsyncAction } from './useAsyncAction';

/** A form that dispatches `createRequest(values)`, and shows its failure as `saving.errorText`. */
export function useOperationForm({ schema, defaultValues, createRequest, onSaved }) {
  const dispatch = useDispatch();
  const { control, formState, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });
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
