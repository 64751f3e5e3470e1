import { createWorkspace } from '../../../dev/seed/factories.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { getUserRef } from '../database/references.js';
import { listQueueRecipients } from './listQueueRecipients.js';

const backend = setUpBackend();

function listIds(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
}

async function listRecipientIds({ conversationId, mutedIds = [] }) {
  const workspaceRef = await createWorkspace(backend.services);
  const batch = backend.services.firestore.batch();
  for (const id of listIds(100, 169)) {
    const notificationPreferences = { mutedKinds: mutedIds.includes(id) ? ['newConversation'] : [] };
    batch.create(getUserRef(workspaceRef, id), {
      status: 'active',
      availability: 'available',
      notificationPreferences,
    });
  }
  await batch.commit();
  return (await listQueueRecipients(workspaceRef, conversationId)).map(({ id }) => id);
}

test('of 70 available users, returns the 50 that follow the conversation id, wrapping around', async () => {
  expect(await listRecipientIds({ conversationId: '140' })).toEqual([...listIds(140, 169), ...listIds(100, 119)]);
});

test('users who have muted new conversations do not count towards the limit', async () => {
  expect(await listRecipientIds({ conversationId: '100', mutedIds: listIds(100, 164) })).toEqual(listIds(165, 169));
});
