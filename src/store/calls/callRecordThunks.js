import { getCallTitle } from '@dostika/domain/calls';

import { createRecordStorage } from '../../services/storage/userStorage';
import { getQuerySelector } from '../documents/documentSelectors';
import { selectQueueEntries } from '../outbox/outboxSlice';
import { enqueueOwnerWrite, removeOutboxEntry } from '../outbox/outboxThunks';
import { selectUserId } from '../session/sessionSlice';
import { createUnreturnedCallsQuery } from './callQueries';
import { selectCurrentCall, wrapUpOpened } from './callsSlice';

// A call in progress has a checkpoint on the phone, from which the next launch recovers it after a kill.
function getCheckpointStorage(state, keyValueStorage) {
  return createRecordStorage(keyValueStorage, selectUserId(state), 'call');
}

function createCallDocument(state, call, status) {
  const { id, direction, contactId, contactName, number, startedAt, connectedAt } = call;
  return {
    id,
    direction,
    userId: selectUserId(state),
    contactId,
    contactName,
    number,
    startedAt,
    durationSec: connectedAt === null ? 0 : Math.max(1, Math.round((Date.now() - connectedAt) / 1000)),
    status,
    outcomeCodeId: null,
    note: '',
    isCallbackPending: false,
  };
}

// Until the stored call has loaded, screens see only the fields of a pending write, so each has all that they need.
function enqueueCallWrite(call, changes) {
  const { direction, userId, number, startedAt, durationSec, status, outcomeCodeId, note } = call;
  const fields = { direction, userId, number, startedAt, durationSec, status, outcomeCodeId, note, ...changes };
  const summary = fields.note || getCallTitle(call);
  return enqueueOwnerWrite({ collectionPath: 'calls', id: call.id, fields, summary });
}

// The server may have linked a contact that the phone does not know, so an unknown contact is not written.
function enqueueCallDocument(callDocument) {
  const { id, contactId, contactName, ...fields } = callDocument;
  return enqueueCallWrite(callDocument, {
    ...fields,
    ...(contactId && { contactId }),
    ...(contactName && { contactName }),
  });
}

export function saveCallContact(callId, { contactId, contactName }) {
  return enqueueOwnerWrite({
    collectionPath: 'calls',
    id: callId,
    fields: { contactId, contactName },
    summary: contactName,
  });
}

export function saveCallCheckpoint() {
  return async (dispatch, getState, { keyValueStorage }) => {
    const call = selectCurrentCall(getState());
    if (call) {
      const checkpoint = createCallDocument(getState(), call, 'wrapUpPending');
      await getCheckpointStorage(getState(), keyValueStorage).writeRecord(checkpoint);
    }
  };
}

/** Records the current call as in progress. It also returns the calls that the user missed from its number. */
export function recordCurrentCall(status) {
  return (dispatch, getState) => {
    const call = selectCurrentCall(getState());
    const selectUnreturnedCalls = getQuerySelector(createUnreturnedCallsQuery(selectUserId(getState())));
    const returnedCalls = selectUnreturnedCalls(getState()).filter(({ number }) => number === call.number);
    return Promise.all([
      dispatch(saveCallCheckpoint()),
      dispatch(enqueueCallDocument(createCallDocument(getState(), call, status))),
      ...returnedCalls.map((missedCall) => dispatch(enqueueCallWrite(missedCall, { isCallbackPending: false }))),
    ]);
  };
}

function recordPendingWrapUp(callDocument) {
  return async (dispatch, getState, { keyValueStorage }) => {
    await dispatch(enqueueCallDocument(callDocument));
    await getCheckpointStorage(getState(), keyValueStorage).removeRecord(callDocument.id);
  };
}

export function recoverInterruptedCalls() {
  return async (dispatch, getState, { keyValueStorage }) => {
    const checkpoints = await getCheckpointStorage(getState(), keyValueStorage).readRecords();
    await Promise.all(checkpoints.map((checkpoint) => dispatch(recordPendingWrapUp(checkpoint))));
  };
}

export function startWrapUp(call, endReason) {
  return (dispatch, getState) => {
    const callDocument = createCallDocument(getState(), call, 'wrapUpPending');
    dispatch(wrapUpOpened({ call: callDocument, endReason }));
    return dispatch(recordPendingWrapUp(callDocument));
  };
}

export function saveCallOutcome(call, { outcomeCodeId, note }) {
  return async (dispatch, getState) => {
    const replacedEntries = selectQueueEntries(getState(), `calls/${call.id}`).filter(
      ({ status }) => status === 'refused',
    );
    await dispatch(enqueueCallWrite(call, { status: 'ended', outcomeCodeId, note: note.trim() }));
    await Promise.all(replacedEntries.map(({ id }) => dispatch(removeOutboxEntry(id))));
  };
}
