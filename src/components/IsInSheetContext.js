import { createContext } from 'react';

/** A sheet moves above the keyboard only for the sheet library's own input component. */
export const IsInSheetContext = createContext(false);
