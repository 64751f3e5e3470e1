import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDatabase } from '../../dev/fakes/createFakeDatabase';
import { createDocumentCache } from '../../src/services/cache/createDocumentCache';
import { createWorkspace } from '../support/app/devBackend';
import {
  createStoredCallCheckpoint,
  createStoredDraft,
  createStoredReply,
  createStoredTaskWrite,
  STORED_CACHE_SQL,
} from '../support/app/formatVersion1';
import { createPhone } from '../support/app/phone';
import { pressControl } from '../support/app/userActions';

async function launchWithRecord(recordKind, createRecord) {
  const workspace = await createWorkspace();
  const { agent } = workspace;
  const conversation = await workspace.createConversation({ name: 'Elif Şahin', assignee: agent });
  const record = createRecord({ userId: agent.id, conversationId: conversation.id });
  const phone = createPhone();
  await phone.adapters.keyValueStorage.setItem(`user/${agent.id}/${recordKind}/${record.id}`, JSON.stringify(record));
  await phone.launchApp({ signedInMember: agent });
  return workspace;
}

describe('format version 1', () => {
  test('a queued reply is sent', async () => {
    const { listDeliveredTexts } = await launchWithRecord('outbox', createStoredReply);

    await waitFor(async () => expect(await listDeliveredTexts()).toEqual(['On its way']));
  });

  test('a queued task is stored', async () => {
    const { listDocuments } = await launchWithRecord('outbox', createStoredTaskWrite);

    await waitFor(async () =>
      expect(await listDocuments('calendarItems')).toMatchObject([{ title: 'Send the quote' }]),
    );
  });

  test('a draft is in its composer', async () => {
    await launchWithRecord('draft', createStoredDraft);

    await pressControl('Elif Şahin');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a sentence');
  });

  test('an interrupted call is recorded', async () => {
    const { listDocuments } = await launchWithRecord('call', createStoredCallCheckpoint);

    await waitFor(async () => expect(await listDocuments('calls')).toMatchObject([{ durationSec: 42 }]));
  });

  test('the cache keeps its documents', async () => {
    const database = createFakeDatabase();
    await (await database.openDatabase()).execAsync(STORED_CACHE_SQL);

    const cache = createDocumentCache(database, { onReset: jest.fn() });

    expect(await cache.readTopLevelCollections()).toEqual({ contacts: { ece: { id: 'ece', name: 'Ece Kaya' } } });
  });
});
