import { collection, collectionGroup, getDocs, query, where } from 'firebase/firestore';

import { MEMBERS, setUpRules } from './setUpRules.js';

const { listAllowedCallers } = setUpRules();

function listQueryCallers(...constraints) {
  return listAllowedCallers((database) =>
    getDocs(query(collection(database, 'workspaces/shop/conversations'), ...constraints)),
  );
}

test('supervisors and admins list all conversations', async () => {
  expect(await listQueryCallers()).toEqual(['supervisor', 'admin']);
});

test('every member lists unassigned conversations', async () => {
  expect(await listQueryCallers(where('status', '==', 'unassigned'))).toEqual(MEMBERS);
});

test("another agent cannot list an agent's conversations", async () => {
  expect(await listQueryCallers(where('assigneeId', '==', 'owner'))).toEqual(['owner', 'supervisor', 'admin']);
});

test('no client queries messages across conversations', async () => {
  expect(await listAllowedCallers((database) => getDocs(collectionGroup(database, 'messages')))).toEqual([]);
});
