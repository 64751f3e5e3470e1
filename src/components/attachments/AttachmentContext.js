import { createContext } from 'react';

/** See AttachmentProvider. */
export const AttachmentContext = createContext(null);
