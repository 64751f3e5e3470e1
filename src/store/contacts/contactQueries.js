export const DIRECTORY_PAGE_SIZE = 20;

/** `collectionPath` is `contacts` or `companies`. */
export function createDirectoryQuery(collectionPath) {
  return { collectionPath, filters: [], orderBy: [['sortName', 'asc']], limit: DIRECTORY_PAGE_SIZE };
}

export function createCompanyContactsQuery(companyId) {
  return { ...createDirectoryQuery('contacts'), filters: [['companyId', '==', companyId]] };
}

/** `field` is `phones` or `emails`. Of two results, at least one is not the contact being edited. */
export function createAddressHoldersQuery(field, address) {
  return { collectionPath: 'contacts', filters: [[field, 'array-contains', address]], orderBy: [], limit: 2 };
}
