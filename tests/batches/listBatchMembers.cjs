const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

// For each test file, Jest evaluates every module again and V8 optimizes it again. A batch has that cost once.
const MEMBER_DIRECTORIES = {
  'appBatch.test.jsx': '../acceptance',
  'serverBatch.test.js': '../../functions/src',
};

// A module mock would apply to the whole batch.
function hasModuleMock(testPath) {
  return /jest\.(mock|doMock)\(/.test(readFileSync(testPath, 'utf8'));
}

/** Returns the paths of the test files that the batch at `testPath` runs; none when it is not a batch. */
function listBatchMembers(testPath) {
  const relativeDirectory = MEMBER_DIRECTORIES[path.basename(testPath)];
  if (!relativeDirectory) {
    return [];
  }
  const directory = path.join(__dirname, relativeDirectory);
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => /\.test\.jsx?$/.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath))
    .filter((memberPath) => !hasModuleMock(memberPath))
    .sort();
}

module.exports = { listBatchMembers };
