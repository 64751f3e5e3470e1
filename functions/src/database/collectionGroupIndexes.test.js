import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { fieldOverrides } from '../../../firestore.indexes.json';

const SOURCE_DIRECTORY = 'functions/src';
const QUERY_PATTERN = /\.collectionGroup\('(\w+)'\)\s*\.where\('(\w+)'/g;

function listCollectionGroupFilters() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => /(?<!\.test)\.js$/.test(filePath))
    .flatMap((filePath) => [...readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').matchAll(QUERY_PATTERN)])
    .map(([, collectionGroup, fieldPath]) => [collectionGroup, fieldPath]);
}

// Production Firestore creates no collection group index by itself, while the emulator needs none.
test.each(listCollectionGroupFilters())('the collection group %s has an index on %s', (collectionGroup, fieldPath) => {
  expect(fieldOverrides).toContainEqual({
    collectionGroup,
    fieldPath,
    indexes: expect.arrayContaining([{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }]),
  });
});
