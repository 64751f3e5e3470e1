import { createCalendarItem, MAX_APPOINTMENT_MS } from '@dostika/domain/calendarItems';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { setUpRules } from './setUpRules.js';

const { storeDocuments, listAllowedCallers } = setUpRules();

const ITEMS_PATH = 'workspaces/shop/calendarItems';
const ITEM_PATH = `${ITEMS_PATH}/one`;
const ITEM = createCalendarItem({
  kind: 'appointment',
  title: 'Review',
  start: new Date(1000),
  end: new Date(2000),
  ownerId: 'owner',
});

function listCreators(fields) {
  return listAllowedCallers((database) =>
    setDoc(doc(database, ITEM_PATH), { ...ITEM, updatedAt: serverTimestamp(), ...fields }),
  );
}

test('only its owner reads an item', async () => {
  await storeDocuments({ [ITEM_PATH]: ITEM });

  expect(await listAllowedCallers((database) => getDoc(doc(database, ITEM_PATH)))).toEqual(['owner']);
});

test("only the owner lists a user's items", async () => {
  const readers = await listAllowedCallers((database) =>
    getDocs(query(collection(database, ITEMS_PATH), where('ownerId', '==', 'owner'))),
  );

  expect(readers).toEqual(['owner']);
});

test('no client creates an item with an id over 128 characters', async () => {
  expect(await listAllowedCallers((database) => setDoc(doc(database, ITEMS_PATH, 'x'.repeat(129)), ITEM))).toEqual([]);
});

test('only its owner creates an item', async () => {
  expect(await listCreators()).toEqual(['owner']);
});

test.each([
  ['an empty title', { title: ' ' }],
  ['an oversized title', { title: 'x'.repeat(201) }],
  ['an end before the start', { end: new Date(0) }],
  ['a duration over the limit', { end: new Date(1001 + MAX_APPOINTMENT_MS) }],
  ['an unknown kind', { kind: 'holiday' }],
  ['a negative reminderMin', { reminderMin: -1 }],
  ['an unknown field', { isShared: true }],
])('no client creates an item with %s', async (description, fields) => {
  expect(await listCreators(fields)).toEqual([]);
});

test.each([
  [{ title: 'Stock count' }, ['owner']],
  [{ ownerId: 'agent' }, []],
])('an item is updated with %j by %j', async (fields, expected) => {
  await storeDocuments({ [ITEM_PATH]: ITEM });

  expect(await listAllowedCallers((database) => updateDoc(doc(database, ITEM_PATH), fields))).toEqual(expected);
});

test('only its owner deletes an item', async () => {
  const deleters = await listAllowedCallers(async (database) => {
    await storeDocuments({ [ITEM_PATH]: ITEM });
    await deleteDoc(doc(database, ITEM_PATH));
  });

  expect(deleters).toEqual(['owner']);
});
