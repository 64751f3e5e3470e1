import { evaluateQuery, findStaleIds } from './queryEvaluation';

const DEFINITION = { filters: [['status', '==', 'open']], orderBy: [['at', 'desc']], limit: 2 };

function indexById(...documents) {
  return Object.fromEntries(documents.map((document) => [document.id, { status: 'open', ...document }]));
}

test('sorts null first and ties by id', () => {
  const documents = indexById({ id: 'c', at: 0 }, { id: 'b', at: 0 }, { id: 'z', at: null });

  const result = evaluateQuery(documents, { filters: [], orderBy: [['at', 'asc']], limit: 3 });

  expect(result.map(({ id }) => id)).toEqual(['z', 'b', 'c']);
});

test('a full page makes only the documents inside its sort range stale', () => {
  const documents = indexById(
    { id: 'first', at: 9 },
    { id: 'inside', at: 8 },
    { id: 'last', at: 7 },
    { id: 'older', at: 1 },
  );

  expect(findStaleIds(documents, DEFINITION, { resultIds: ['first', 'last'], lastId: 'last' })).toEqual(['inside']);
});

test('a partial page makes every other matching document stale', () => {
  const documents = indexById(
    { id: 'first', at: 9 },
    { id: 'older', at: 1 },
    { id: 'closed', at: 5, status: 'closed' },
  );

  expect(findStaleIds(documents, DEFINITION, { resultIds: ['first'], lastId: null })).toEqual(['older']);
});
