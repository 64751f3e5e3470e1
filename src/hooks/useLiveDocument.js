import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectDocument } from '../store/documents/documentSelectors';
import { watchDocument } from '../store/documents/documentThunks';
import { useListener } from './useListener';

/** Returns `{ document, status, error, retryLoad }`. With status `ready` and no `document`, it does not exist. */
export function useLiveDocument(collectionPath, id) {
  const documentKey = useMemo(() => (id ? { collectionPath, id } : null), [collectionPath, id]);
  const listener = useListener(watchDocument, documentKey);
  const document = useSelector((state) => selectDocument(state, collectionPath, id));
  return { ...listener, document };
}
