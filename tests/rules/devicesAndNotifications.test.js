import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { setUpRules } from './setUpRules.js';

const { storeDocuments, listAllowedCallers } = setUpRules();
const DEVICE_PATH = 'workspaces/shop/users/owner/devices/phone';
const NOTIFICATION_PATH = 'workspaces/shop/users/owner/notifications/one';

function listDeviceWriters(fields) {
  const device = {
    deviceId: 'phone',
    platform: 'ios',
    pushToken: 'token',
    sessionVersion: 2,
    updatedAt: serverTimestamp(),
    ...fields,
  };
  return listAllowedCallers((database) => setDoc(doc(database, DEVICE_PATH), device));
}

test.each([DEVICE_PATH, NOTIFICATION_PATH])('only the owner reads %s', async (path) => {
  expect(await listAllowedCallers((database) => getDoc(doc(database, path)))).toEqual(['owner']);
});

test('only the owner registers a device', async () => {
  expect(await listDeviceWriters({ voipToken: 'voip' })).toEqual(['owner']);
});

test.each([
  ['another platform', { platform: 'web' }],
  ['an oversized token', { pushToken: 'x'.repeat(5000) }],
  ['a future sessionVersion', { sessionVersion: 3 }],
  ['another deviceId', { deviceId: 'other' }],
  ['an unknown field', { role: 'admin' }],
])('no client registers a device with %s', async (description, fields) => {
  expect(await listDeviceWriters(fields)).toEqual([]);
});

test('only the owner removes a device', async () => {
  expect(await listAllowedCallers((database) => deleteDoc(doc(database, DEVICE_PATH)))).toEqual(['owner']);
});

test.each([
  [{ isRead: true }, ['owner']],
  [{ isRead: 'yes' }, []],
  [{ title: 'Changed' }, []],
])('a notification is updated with %j by %j', async (fields, expected) => {
  await storeDocuments({ [NOTIFICATION_PATH]: { title: 'Elif', isRead: false } });

  expect(await listAllowedCallers((database) => updateDoc(doc(database, NOTIFICATION_PATH), fields))).toEqual(expected);
});

test('no client creates a notification', async () => {
  expect(await listAllowedCallers((database) => setDoc(doc(database, NOTIFICATION_PATH), { isRead: true }))).toEqual(
    [],
  );
});
