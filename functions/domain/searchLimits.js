/** The most results that a search of one collection returns. */
export const MAX_RECORD_RESULT_COUNT = 320;

/** Each page of a global search adds as many results to every group as the first has. */
export const MAX_SEARCH_PAGE_COUNT = 8;
