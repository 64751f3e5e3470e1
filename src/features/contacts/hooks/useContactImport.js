import { createContactImport } from '@dostika/domain/contactImport';
import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { playSuccessHaptic } from '../../../components/haptics';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { importContacts } from '../../../store/contacts/contactFileThunks';

/** Runs one import until it ends, fails or is unmounted. `progress` is null before it, and `refusedRows` until its end. */
export function useContactImport() {
  const dispatch = useDispatch();
  const importRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [refusedRows, setRefusedRows] = useState(null);

  useEffect(
    () => () => {
      importRef.current = null;
    },
    [],
  );

  const batches = useAsyncAction(
    async () => {
      const contactImport = importRef.current;
      while (importRef.current?.hasNextBatch()) {
        await contactImport.importNextBatch();
        setProgress(contactImport.getProgress());
        // A batch of only refused rows makes no request, so this lets the screen render and take touches.
        await new Promise((resolve) => setTimeout(resolve));
      }
      if (importRef.current) {
        playSuccessHaptic();
        setRefusedRows(contactImport.listRefusedRows());
      }
    },
    { isErrorInline: true },
  );

  function startImport(rows, options) {
    importRef.current = createContactImport(rows, options, (contacts) => dispatch(importContacts(contacts)));
    setProgress(importRef.current.getProgress());
    batches.runAction();
  }

  return { progress, refusedRows, errorText: batches.errorText, startImport, resumeImport: batches.runAction };
}
