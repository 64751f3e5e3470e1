import { isDeepStrictEqual } from 'node:util';

import { indexes } from '../../firestore.indexes.json';

const ORDERS_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

/** Returns whether production Firestore can serve a query definition. The emulator needs no indexes. */
export function hasIndexFor({ collectionPath, filters, orderBy }) {
  const equalityFields = filters
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([field, operator]) => `${field} ${operator === 'array-contains' ? 'CONTAINS' : 'ASCENDING'}`)
    .sort();
  const sortFields = orderBy.map(([field, direction]) => `${field} ${ORDERS_BY_DIRECTION[direction]}`);
  const usesSingleFieldIndexes = sortFields.length === 0 || (sortFields.length === 1 && equalityFields.length === 0);

  return (
    usesSingleFieldIndexes ||
    indexes
      .filter(({ collectionGroup }) => collectionGroup === collectionPath.split('/').at(-1))
      .map(({ fields }) => fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`))
      .some(
        (fields) =>
          isDeepStrictEqual([...fields.slice(0, equalityFields.length)].sort(), [...equalityFields]) &&
          isDeepStrictEqual([...fields.slice(equalityFields.length)], [...sortFields]),
      )
  );
}
