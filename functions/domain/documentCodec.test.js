import { Timestamp } from 'firebase-admin/firestore';

import { decodeFields, encodeFields } from './documentCodec.js';

test('encodes only the numbers in time fields as dates', () => {
  const fields = { at: 1000, dueAt: null, unread: 3, reactions: [{ at: 2000 }] };

  expect(encodeFields(fields)).toEqual({
    at: new Date(1000),
    dueAt: null,
    unread: 3,
    reactions: [{ at: new Date(2000) }],
  });
});

test('decodes nested timestamps as whole milliseconds', () => {
  expect(decodeFields({ reactions: [{ at: new Timestamp(2, 1500000) }] })).toEqual({ reactions: [{ at: 2001 }] });
});
