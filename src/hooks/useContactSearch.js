import { DIRECTORY_PAGE_SIZE } from '../store/contacts/contactQueries';
import { useRecordSearch } from './useRecordSearch';

/** For pickers and suggestions: useRecordSearch over contacts, with only the first page as `documents`. */
export function useContactSearch(searchText) {
  const search = useRecordSearch('contacts', searchText);
  return { ...search, documents: search.documents.slice(0, DIRECTORY_PAGE_SIZE), loadMore: undefined };
}
