/** Firestore's limit on the values of one `in` filter. */
export const MAX_IN_FILTER_LENGTH = 30;
