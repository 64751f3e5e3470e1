import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A form whose unedited fields follow `storedValues`, so that saving it keeps a concurrent edit of another field. */
export function useLiveForm(schema, storedValues) {
  return useForm({ resolver: zodResolver(schema), values: storedValues, resetOptions: { keepDirtyValues: true } });
}
