import { readdirSync, readFileSync } from 'node:fs';

import { SERVER_WRITTEN_DOCUMENTS } from './serverWrittenDocuments.js';

// These have owners or members, and each has a test file of its own in this directory.
const SEPARATELY_TESTED_COLLECTIONS = [
  'calendarItems',
  'calls',
  'contactNotes',
  'devices',
  'notifications',
  'teamThreads',
  'users',
];

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(([, name]) => name);
}

test('every collection that the rules or the server name has an access test', () => {
  const serverSource = readdirSync('functions/src', { recursive: true })
    .filter((fileName) => /(?<!\.test)\.js$/.test(fileName))
    .map((fileName) => readFileSync(`functions/src/${fileName}`, 'utf8'))
    .join('\n');
  const collectionNames = new Set([
    ...listMatches(readFileSync('firestore.rules', 'utf8'), /match \/(?!databases)(\w+)/g),
    ...listMatches(serverSource, /\.collection\('(\w+)'\)/g),
  ]);
  const testedNames = [
    ...SEPARATELY_TESTED_COLLECTIONS,
    ...SERVER_WRITTEN_DOCUMENTS.map(({ path }) => path.split('/').at(-2)),
  ];

  expect([...collectionNames].filter((name) => !testedNames.includes(name))).toEqual([]);
});
