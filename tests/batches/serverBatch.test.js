import { listBatchMembers } from './listBatchMembers.cjs';

describe.each(listBatchMembers(__filename))('%s', (memberPath) => {
  jest.requireActual(memberPath);
});
