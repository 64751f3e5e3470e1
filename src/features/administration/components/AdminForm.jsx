import RecordForm from '../../../components/RecordForm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** A RecordForm around a react-hook-form `form`. `onSubmit(values)` saves and navigates. */
export default function AdminForm({ form, onSubmit, ...props }) {
  const saving = useAsyncAction(onSubmit, { isErrorInline: true });
  return (
    <RecordForm
      saving={saving}
      isDirty={form.formState.isDirty}
      onSubmit={form.handleSubmit(saving.runAction)}
      {...props}
    />
  );
}
