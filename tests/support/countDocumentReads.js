import { Firestore, Query } from 'firebase-admin/firestore';

/** Returns the reads that Firestore bills for the Admin SDK calls of `performRequest`. An empty query costs one. */
export async function countDocumentReads(performRequest) {
  const querySpy = jest.spyOn(Query.prototype, 'get');
  // DocumentReference.get calls getAll.
  const lookupSpy = jest.spyOn(Firestore.prototype, 'getAll');
  await performRequest();

  const [queryResults, lookupResults] = await Promise.all(
    [querySpy, lookupSpy].map((spy) => Promise.all(spy.mock.results.map(({ value }) => value))),
  );
  return queryResults.reduce((sum, { size }) => sum + Math.max(1, size), lookupResults.flat().length);
}
