import { createFakeDatabase } from '../../../dev/fakes/createFakeDatabase';
import { createAppStore } from '../createAppStore';
import { sessionStarted } from '../session/sessionSlice';
import { selectDocument } from './documentSelectors';
import { documentListenerAdded, documentsReceived } from './documentsSlice';
import { applyQueryResult, releaseDocument } from './documentThunks';

const OPEN_TICKETS_QUERY = { collectionPath: 'tickets', filters: [['status', '==', 'open']], orderBy: [], limit: 10 };

describe('a document that leaves a query while it has its own listener', () => {
  let store;
  const selectTicket = () => selectDocument(store.getState(), 'tickets', 'refund');
  const releaseTicket = () => store.dispatch(releaseDocument({ collectionPath: 'tickets', id: 'refund' }));
  const receiveTicket = (status) =>
    store.dispatch(documentsReceived({ collectionPath: 'tickets', documents: [{ id: 'refund', status }] }));

  beforeEach(() => {
    store = createAppStore({ database: createFakeDatabase() });
    store.dispatch(sessionStarted({ userId: 'agent', workspaceId: 'shop', role: 'agent' }));
    receiveTicket('open');
    store.dispatch(documentListenerAdded('tickets/refund'));
    store.dispatch(applyQueryResult(OPEN_TICKETS_QUERY, { documents: [], removedIds: ['refund'], lastId: null }));
  });

  test('stays while that listener runs', () => {
    expect(selectTicket()).toEqual({ id: 'refund', status: 'open' });
  });

  test('is removed when the listener stops before it delivers the new values', () => {
    releaseTicket();

    expect(selectTicket()).toBeUndefined();
  });

  test('keeps the new values after the listener stops', () => {
    receiveTicket('resolved');

    releaseTicket();

    expect(selectTicket()).toEqual({ id: 'refund', status: 'resolved' });
  });
});
