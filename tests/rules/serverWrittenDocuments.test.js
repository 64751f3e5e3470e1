import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { SERVER_WRITTEN_DOCUMENTS } from './serverWrittenDocuments.js';
import { setUpRules } from './setUpRules.js';

const { storeDocuments, listAllowedCallers } = setUpRules();

describe.each(SERVER_WRITTEN_DOCUMENTS)('$path', ({ path, readers, fields = { name: 'Stored' } }) => {
  test(`is read by ${readers.join(', ') || 'no client'}`, async () => {
    await storeDocuments({ [path]: fields });

    expect(await listAllowedCallers((database) => getDoc(doc(database, path)))).toEqual(readers);
  });

  test('is written by no client', async () => {
    await storeDocuments({ [path]: fields });

    const writers = {
      create: await listAllowedCallers((database) => setDoc(doc(database, `${path}-new`), fields)),
      update: await listAllowedCallers((database) => updateDoc(doc(database, path), fields)),
      delete: await listAllowedCallers((database) => deleteDoc(doc(database, path))),
    };

    expect(writers).toEqual({ create: [], update: [], delete: [] });
  });
});

test.each(['aiEnabled', 'voiceCalling'])('no client enables the paid feature %s', async (fieldName) => {
  const path = 'workspaces/shop/channels/one';
  await storeDocuments({ [path]: { [fieldName]: false } });

  expect(await listAllowedCallers((database) => updateDoc(doc(database, path), { [fieldName]: true }))).toEqual([]);
});
