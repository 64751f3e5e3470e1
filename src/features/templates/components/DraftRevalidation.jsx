import { useEffect } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useStableValue } from '../../../hooks/useStableValue';
import { readDraft } from '../draftFormValues';

/** Revalidates every field after a failed submission, because a change of one field can correct another's error. */
export default function DraftRevalidation() {
  const { trigger } = useFormContext();
  const { isSubmitted } = useFormState();
  const draft = useStableValue(readDraft(useWatch()));

  useEffect(() => {
    if (isSubmitted) {
      trigger();
    }
  }, [draft, isSubmitted, trigger]);

  return null;
}
