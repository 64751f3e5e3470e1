import assert from 'node:assert/strict';

import { waitUntil } from '../waitUntil.js';
import {
  allocateExtension,
  answerIncomingCall,
  answerOutsideCall,
  registerClient,
  startConnectedCall,
  startRingingCall,
} from './softphoneClients.js';

async function assertEndReason(client, expectedReason) {
  assert.equal((await client.waitForEvent('ended')).reason, expectedReason);
}

/**
 * The behaviour that every SoftphoneGateway has. Jest runs it against the fake, and Node's test runner against the
 * production adapter. The PBX must not know the number 404. `ringExtension({ extension, from })` calls from outside.
 */
export function defineSoftphoneContract({
  defineTest,
  createClient,
  ringExtension,
  getReceivedDigits,
  isHearingAudio,
}) {
  const waitForAudio = (client) => waitUntil(() => isHearingAudio(client));
  const waitForSilence = (client) => waitUntil(() => !isHearingAudio(client));

  async function startAudibleCall() {
    const call = await startConnectedCall(createClient);
    await waitForAudio(call.callee);
    return call;
  }

  async function startTransfer() {
    const call = await answerOutsideCall({ createClient, ringExtension });
    const transfer = call.agent.gateway.transferCall(call.callId, call.teammate.extension);
    return { ...call, transfer, incomingEvent: await call.teammate.waitForEvent('incoming') };
  }

  defineTest('registers with the right password', async () => {
    assert.equal(await createClient(allocateExtension()).registerExtension(), 'registered');
  });

  defineTest('reports a wrong password', async () => {
    const status = await createClient(allocateExtension()).registerExtension({ password: 'wrong' });

    assert.equal(status, 'wrong-sip-credentials');
  });

  defineTest('rejects a dial before registration', async () => {
    await assert.rejects(createClient(allocateExtension()).dialNumber('1000'), /before register/);
  });

  defineTest('an incoming call has the caller ID', async () => {
    const { caller, callee } = await startRingingCall(createClient);

    assert.equal((await callee.waitForEvent('incoming')).callerId, caller.extension);
  });

  defineTest('a hang-up ends the call for the other party', async () => {
    const { caller, callee, incomingCallId } = await startConnectedCall(createClient);

    callee.gateway.hangup(incomingCallId);

    await assertEndReason(caller, 'hung-up');
  });

  defineTest('a hang-up before the answer cancels the ring', async () => {
    const { caller, callee, outgoingCallId } = await startRingingCall(createClient);

    caller.gateway.hangup(outgoingCallId);

    await assertEndReason(callee, 'cancelled');
  });

  defineTest('a declined call is busy for the caller', async () => {
    const { caller, callee, incomingCallId } = await startRingingCall(createClient);

    callee.gateway.hangup(incomingCallId);

    await assertEndReason(caller, 'busy');
  });

  defineTest('reports an unknown number', async () => {
    const caller = await registerClient(createClient);

    await caller.dialNumber('404');

    await assertEndReason(caller, 'unknown-number');
  });

  defineTest('an answer stops the ring on the other device of the extension', async () => {
    const { callee, incomingCallId } = await startRingingCall(createClient);
    const otherDevice = await registerClient(createClient, callee.extension);
    await otherDevice.waitForEvent('incoming');

    await callee.gateway.answer(incomingCallId);

    await assertEndReason(otherDevice, 'answered-elsewhere');
  });

  defineTest('mute silences the microphone until unmute', async () => {
    const { caller, callee, outgoingCallId } = await startAudibleCall();

    caller.gateway.mute(outgoingCallId, true);
    await assert.doesNotReject(waitForSilence(callee));
    caller.gateway.mute(outgoingCallId, false);

    await assert.doesNotReject(waitForAudio(callee));
  });

  defineTest('hold stops the audio until the call is resumed', async () => {
    const { caller, callee, outgoingCallId } = await startAudibleCall();

    await caller.gateway.hold(outgoingCallId, true);
    await assert.doesNotReject(waitForSilence(callee));
    await caller.gateway.hold(outgoingCallId, false);

    await assert.doesNotReject(waitForAudio(callee));
  });

  defineTest('DTMF digits arrive in order', async () => {
    const { caller, callee, outgoingCallId } = await startConnectedCall(createClient);

    [...'1*#'].forEach((digit) => caller.gateway.sendDtmf(outgoingCallId, digit));
    await waitUntil(() => getReceivedDigits(callee).length === 3);

    assert.equal(getReceivedDigits(callee), '1*#');
  });

  defineTest("a transfer rings the teammate with the customer's caller ID", async () => {
    const { incomingEvent, from } = await startTransfer();

    assert.equal(incomingEvent.callerId, from);
  });

  defineTest('an answered transfer ends the call', async () => {
    const { agent, teammate, transfer } = await startTransfer();

    await answerIncomingCall(teammate);

    assert.equal(await transfer, 'transferred');
    await assertEndReason(agent, 'transferred');
  });

  defineTest('a declined transfer is busy', async () => {
    const { teammate, transfer, incomingEvent } = await startTransfer();

    teammate.gateway.hangup(incomingEvent.callId);

    assert.equal(await transfer, 'busy');
  });

  defineTest('a call continues after a transfer to an unknown number', async () => {
    const { agent, callId } = await answerOutsideCall({ createClient, ringExtension });

    assert.equal(await agent.gateway.transferCall(callId, '404'), 'unknown-number');
    await assert.doesNotReject(waitForAudio(agent));
  });

  defineTest('a hang-up settles a pending transfer', async () => {
    const { agent, callId, transfer } = await startTransfer();

    agent.gateway.hangup(callId);

    assert.equal(await transfer, 'ended');
  });

  defineTest('the app does not dial a number that the other party refers it to', async () => {
    const { caller, outgoingCallId } = await startConnectedCall(createClient);

    assert.equal(await caller.gateway.transferCall(outgoingCallId, allocateExtension()), 'rejected');
  });

  defineTest('registering again does not interrupt a call', async () => {
    const { caller, callee, outgoingCallId } = await startConnectedCall(createClient);

    await caller.registerExtension();
    caller.gateway.sendDtmf(outgoingCallId, '5');

    assert.equal(await waitUntil(() => getReceivedDigits(callee)), '5');
  });
}
