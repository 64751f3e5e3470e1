import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { MEMBERS, setUpRules } from './setUpRules.js';

const { storeDocuments, listAllowedCallers } = setUpRules();
const NOTE_PATH = 'workspaces/shop/contactNotes/one';
const NOTE = { contactId: 'elif', authorId: 'owner', body: 'Call after 16:00', createdAt: new Date(0) };

beforeEach(() => storeDocuments({ 'workspaces/shop/contacts/elif': { name: 'Elif' } }));

function listNoteWriters(fields) {
  return listAllowedCallers((database) =>
    setDoc(doc(database, NOTE_PATH), { ...NOTE, updatedAt: serverTimestamp(), ...fields }),
  );
}

test('members read a note', async () => {
  expect(await listAllowedCallers((database) => getDoc(doc(database, NOTE_PATH)))).toEqual(MEMBERS);
});

test('only its author creates a note', async () => {
  expect(await listNoteWriters()).toEqual(['owner']);
});

test.each([
  ['an empty body', { body: '' }],
  ['an oversized body', { body: 'x'.repeat(4097) }],
  ['an unknown contact', { contactId: 'missing' }],
  ['a createdAt that is no timestamp', { createdAt: 'today' }],
  ['an unknown field', { isPinned: true }],
])('no client creates a note with %s', async (description, fields) => {
  expect(await listNoteWriters(fields)).toEqual([]);
});

test.each([
  [{ body: 'Call after 17:00' }, ['owner']],
  [{ authorId: 'agent' }, []],
  [{ contactId: 'other' }, []],
])('a note is updated with %j by %j', async (fields, expected) => {
  await storeDocuments({ [NOTE_PATH]: NOTE });

  expect(await listAllowedCallers((database) => updateDoc(doc(database, NOTE_PATH), fields))).toEqual(expected);
});

test('only its author deletes a note', async () => {
  const deleters = await listAllowedCallers(async (database) => {
    await storeDocuments({ [NOTE_PATH]: NOTE });
    await deleteDoc(doc(database, NOTE_PATH));
  });

  expect(deleters).toEqual(['owner']);
});
