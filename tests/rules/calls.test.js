import { collection, deleteDoc, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { MEMBERS, setUpRules } from './setUpRules.js';

const { storeDocuments, listAllowedCallers } = setUpRules();
const CALLS_PATH = 'workspaces/shop/calls';
const CALL = {
  direction: 'in',
  userId: 'owner',
  contactId: null,
  number: '+905551112233',
  startedAt: new Date(0),
  durationSec: 60,
  status: 'wrapUpPending',
  outcomeCodeId: null,
  note: '',
};

beforeEach(() =>
  storeDocuments({
    'workspaces/shop/outcomeCodes/sale': { label: 'Sale', active: true },
    'workspaces/shop/outcomeCodes/inactive': { label: 'Survey', active: false },
    [`${CALLS_PATH}/pending`]: CALL,
    [`${CALLS_PATH}/ended`]: { ...CALL, status: 'ended', outcomeCodeId: 'inactive' },
  }),
);

function listUpdaters(callId, fields) {
  return listAllowedCallers((database) => updateDoc(doc(database, CALLS_PATH, callId), fields));
}

function listCreators(fields) {
  return listAllowedCallers((database) => setDoc(doc(collection(database, CALLS_PATH)), { ...CALL, ...fields }));
}

test('members list calls', async () => {
  expect(await listAllowedCallers((database) => getDocs(collection(database, CALLS_PATH)))).toEqual(MEMBERS);
});

test('only the owner creates a call', async () => {
  expect(await listCreators({})).toEqual(['owner']);
});

test('no client creates a call with an id over 128 characters', async () => {
  expect(await listAllowedCallers((database) => setDoc(doc(database, CALLS_PATH, 'x'.repeat(129)), CALL))).toEqual([]);
});

test('no client creates an ended call without a code', async () => {
  expect(await listCreators({ status: 'ended' })).toEqual([]);
});

test('only the owner ends a call, with an active code', async () => {
  expect(await listUpdaters('pending', { status: 'ended', outcomeCodeId: 'sale' })).toEqual(['owner']);
});

test.each([
  { status: 'ended' },
  { status: 'ended', outcomeCodeId: '' },
  { status: 'ended', outcomeCodeId: 'inactive' },
  { status: 'ended', outcomeCodeId: 'unknown' },
  { outcomeCodeId: 'inactive' },
  { status: 'missed' },
  { status: 'parked' },
  { userId: 'agent' },
  { direction: 'out' },
  { durationSec: -1 },
  { startedAt: 'today' },
  { answeredAt: new Date(0) },
  { isCallbackPending: 'yes' },
  { recordingUrl: 'https://shop.example' },
])('no client sets %j on a call', async (fields) => {
  expect(await listUpdaters('pending', fields)).toEqual([]);
});

test('no client sets a note above the length limit', async () => {
  expect(await listUpdaters('ended', { note: 'a'.repeat(4097) })).toEqual([]);
});

test('the owner edits the note of a call whose code was deactivated later', async () => {
  expect(await listUpdaters('ended', { note: 'Call after 16:00' })).toEqual(['owner']);
});

test('an ended call does not lose its outcome', async () => {
  expect(await listUpdaters('ended', { status: 'wrapUpPending', outcomeCodeId: null })).toEqual([]);
});

test('no client deletes a call', async () => {
  expect(await listAllowedCallers((database) => deleteDoc(doc(database, CALLS_PATH, 'ended')))).toEqual([]);
});
