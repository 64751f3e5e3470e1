import { applyOwnerWrites } from './applyOwnerWrites';

const STORED_NOTES = { n1: { id: 'n1', authorId: 'ada', body: 'Stored' } };

function applyEntry(documentsById, entry) {
  const fullEntry = {
    status: 'pending',
    documentKey: { collectionPath: 'notes', id: 'n1' },
    fields: { body: 'Edited' },
    ...entry,
  };
  return applyOwnerWrites(documentsById, [fullEntry], 'notes');
}

test('a queued update shows on top of the stored document', () => {
  expect(applyEntry(STORED_NOTES, {}).n1).toMatchObject({ authorId: 'ada', body: 'Edited' });
});

test('a queued update does not appear as a document of its own', () => {
  expect(applyEntry({}, { isCreation: false })).toEqual({});
});

test('a refused update shows the stored value', () => {
  expect(applyEntry(STORED_NOTES, { status: 'refused' }).n1.body).toBe('Stored');
});

test('a queued deletion hides the document', () => {
  expect(applyEntry(STORED_NOTES, { fields: null })).toEqual({});
});
