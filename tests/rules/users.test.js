import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { MEMBERS, setUpRules } from './setUpRules.js';

const { listAllowedCallers } = setUpRules();
const USERS_PATH = 'workspaces/shop/users';

function listUpdaters(fields) {
  return listAllowedCallers((database) => updateDoc(doc(database, USERS_PATH, 'owner'), fields));
}

test('members list users', async () => {
  expect(await listAllowedCallers((database) => getDocs(collection(database, USERS_PATH)))).toEqual(MEMBERS);
});

test.each([
  { availability: 'busy' },
  { language: 'ar' },
  { notificationPreferences: { mutedKinds: ['transfer'], shouldHidePreviews: true } },
])('only the owner sets %j', async (fields) => {
  expect(await listUpdaters(fields)).toEqual(['owner']);
});

test.each([
  { role: 'admin' },
  { role: 'admin', availability: 'busy' },
  { sessionVersion: 1 },
  { status: 'deactivated' },
  { mfaEnrolled: false },
  { extension: '100' },
  { workspaceId: 'other' },
  { availability: 'asleep' },
  { language: 7 },
  { notificationPreferences: { role: 'admin' } },
  { notificationPreferences: { mutedKinds: 'all' } },
])('no client sets %j', async (fields) => {
  expect(await listUpdaters(fields)).toEqual([]);
});

test('no client creates a user', async () => {
  const fields = { availability: 'available', language: 'en' };

  expect(await listAllowedCallers((database) => setDoc(doc(database, USERS_PATH, 'new'), fields))).toEqual([]);
});

test('no client deletes a user', async () => {
  expect(await listAllowedCallers((database) => deleteDoc(doc(database, USERS_PATH, 'owner')))).toEqual([]);
});
