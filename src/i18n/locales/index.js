import ar from './ar';
import en from './en';
import tr from './tr';

/** Each language's translation files, one per product area. */
export const BUNDLES_BY_LANGUAGE = { tr, en, ar };
