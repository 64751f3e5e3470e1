import { createIncomingCallPayload, isCallRinging } from '@dostika/domain/calls';

import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { translateText } from '../i18n/translateText.js';
import { addJob } from '../jobs/addJob.js';
import { OperationError } from '../operations/OperationError.js';
import { identifyCaller } from './callerLookup.js';
import { getCallRef } from './references.js';
import { CALL_TEXTS } from './texts.js';

// `context.user` is the user who is called. Events can repeat and arrive in any order.

async function createRingingCall({ workspaceRef, user, getNow }, number) {
  const { contactId, contactName } = await identifyCaller(workspaceRef, { number });
  return {
    direction: 'in',
    userId: user.id,
    contactId,
    contactName,
    number,
    startedAt: getNow(),
    durationSec: 0,
    status: 'ringing',
    outcomeCodeId: null,
    note: '',
    isCallbackPending: false,
  };
}

/** Creates the call unless it exists, applies the fields that `getChanges(call, batch)` returns, and returns it. */
function upsertInboundCall(context, { callId, number }, getChanges = () => null) {
  return commitWithRetry(context.firestore, async (batch) => {
    const snapshot = await getCallRef(context.workspaceRef, callId).get();
    const call = decodeSnapshot(snapshot) ?? (await createRingingCall(context, number));
    if (call.userId !== context.user.id) {
      throw new OperationError('not-found', `User ${context.user.id} has no call ${callId}`);
    }
    const changes = getChanges(call, batch);
    if (!snapshot.exists) {
      batch.create(snapshot.ref, encodeWithUpdatedAt({ ...call, ...changes }));
    } else if (changes) {
      updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt(changes));
    }
    return { ...call, ...changes, id: callId };
  });
}

export async function ringUser(context, callKey) {
  const { gateways, workspaceRef, user } = context;
  const call = await upsertInboundCall(context, callKey);
  if (!isCallRinging(call) || user.availability === 'offline') {
    return;
  }
  const incomingCall = createIncomingCallPayload(call, translateText(CALL_TEXTS, user.language, 'withheldNumber'));
  await gateways.push.send(user.id, {
    workspaceId: workspaceRef.id,
    eventId: call.id,
    kind: 'incomingCall',
    // Every ring replaces the previous one, so that rings do not fill the user's notifications.
    recordId: 'incomingCall',
    route: { name: 'Call', params: { callId: call.id } },
    title: incomingCall.caller.displayName,
    body: translateText(CALL_TEXTS, user.language, 'incomingCall'),
    at: call.startedAt,
    incomingCall,
  });
}

export async function markCallMissed(context, { isDeclined = false, ...callKey }) {
  await upsertInboundCall(context, callKey, (call, batch) => {
    if (!isCallRinging(call)) {
      return null;
    }
    if (!isDeclined) {
      addJob(batch, context, 'callMissed', { callId: callKey.callId });
    }
    return { status: 'missed', isCallbackPending: call.number !== '' };
  });
}

/** Stops the ring on the user's other phones. Only the phone that has the audio makes the call `active`. */
export async function markCallAnswered(context, callKey) {
  await upsertInboundCall(context, callKey, (call) => {
    if (call.answeredAt) {
      return null;
    }
    // The `cancelled` event of the same call can arrive first.
    const status = call.status === 'missed' ? 'ringing' : call.status;
    return { status, answeredAt: context.getNow(), isCallbackPending: false };
  });
}
