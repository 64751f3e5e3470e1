const { listBatchMembers } = require('./listBatchMembers.cjs');

/** Jest's `filter`: a test file runs on its own only when its batch is not selected. */
module.exports = async function omitBatchMembers(testPaths) {
  const memberPaths = new Set(testPaths.flatMap(listBatchMembers));
  return { filtered: testPaths.filter((testPath) => !memberPaths.has(testPath)).map((test) => ({ test })) };
};
