// A query definition is plain data, so that Firestore, the store and the index test all evaluate the same query:
// { collectionPath, filters: [[field, operator, value]], orderBy: [[field, 'asc' | 'desc']], limit }

const PREDICATES_BY_OPERATOR = {
  '==': (actual, expected) => actual === expected,
  '<': (actual, expected) => actual !== null && actual < expected,
  '>=': (actual, expected) => actual !== null && actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => Boolean(actual?.includes(expected)),
};

function filterDocuments(documents, { filters }) {
  return filters.reduce((matches, [field, operator, value]) => {
    const isMatch = PREDICATES_BY_OPERATOR[operator];
    return matches.filter((document) => isMatch(document[field], value));
  }, documents);
}

function createFieldComparator([field, direction], compareTies) {
  const sign = direction === 'desc' ? -1 : 1;
  return (first, second) => {
    const firstValue = first[field];
    const secondValue = second[field];
    if (firstValue === secondValue) {
      return compareTies(first, second);
    }
    return secondValue === null || firstValue > secondValue ? sign : -sign;
  };
}

// Orders as Firestore does: null first, and ties by id in the direction of the last field.
function createComparator({ orderBy }) {
  const sortKeys = [...orderBy, ['id', orderBy.at(-1)?.[1] ?? 'asc']];
  return sortKeys.reduceRight(
    (compareTies, sortKey) => createFieldComparator(sortKey, compareTies),
    () => 0,
  );
}

export function sortDocuments(documents, definition) {
  return [...documents].sort(createComparator(definition));
}

export function evaluateQuery(documentsById, definition) {
  return sortDocuments(filterDocuments(Object.values(documentsById), definition), definition).slice(
    0,
    definition.limit,
  );
}

function listAbsentIds(documentsById, resultIds) {
  const presentIds = new Set(resultIds);
  return Object.keys(documentsById).filter((id) => !presentIds.has(id));
}

/**
 * Returns the ids of stored documents that lie within the sort range of a server result but are absent from it.
 * `lastId` ends that range; it is null when the result is shorter than its limit, and so covers everything.
 */
export function findStaleIds(documentsById, definition, { resultIds, removedIds = [], lastId }) {
  const absentIds = resultIds ? listAbsentIds(documentsById, resultIds) : removedIds;
  const absentDocuments = absentIds.map((id) => documentsById[id]).filter(Boolean);
  const lastDocument = documentsById[lastId];
  const compareDocuments = createComparator(definition);

  return filterDocuments(absentDocuments, definition)
    .filter((document) => lastId === null || (lastDocument && compareDocuments(document, lastDocument) < 0))
    .map(({ id }) => id);
}
