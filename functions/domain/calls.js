import { formatPhoneNumber } from './phoneNumbers.js';

// The rules accept ids of 128 characters, and the id of a callback task adds a prefix to its call's.
const MAX_CALL_ID_LENGTH = 119;

/** The statuses of a call that is over, and so belongs in a history. */
export const FINISHED_CALL_STATUSES = ['wrapUpPending', 'ended', 'missed'];

/**
 * The server derives this document id from a PBX event, and the phone derives the same one from the INVITE. It includes
 * the extension because a ring group offers one `pbxCallId` to several users.
 */
export function createInboundCallId(extension, pbxCallId) {
  return `in-${extension}-${pbxCallId}`.replace(/[^\w-]/g, '_').slice(0, MAX_CALL_ID_LENGTH);
}

/** A call has one callback task, also when its wrap-up is saved again. */
export function getCallbackTaskId(callId) {
  return `callback-${callId}`;
}

/** The PBX sets `answeredAt` also when a device without this app, such as a desk phone, takes the call. */
export function isCallRinging(call) {
  return call.status === 'ringing' && !call.answeredAt;
}

export function getCallTitle({ contactName, number }, withheldText) {
  return contactName || formatPhoneNumber(number) || withheldText;
}

/** Describes the other party to the system call screen. */
export function createCallParticipant(call, withheldText) {
  // On iOS, expo-callkit-telecom drops `displayName` when there is a `phoneNumber`, which must be in E.164.
  const shouldSendNumber = !call.contactName && /^\+\d+$/.test(call.number);
  return {
    id: call.number || call.id,
    displayName: getCallTitle(call, withheldText),
    ...(shouldSendNumber && { phoneNumber: call.number }),
  };
}

/** Returns the `incomingCall` of a push, which is all that a locked phone learns about the caller. */
export function createIncomingCallPayload(call, withheldText) {
  return {
    eventId: call.id,
    serverCallId: call.id,
    hasVideo: false,
    startedAt: new Date(call.startedAt).toISOString(),
    caller: createCallParticipant(call, withheldText),
    metadata: { number: call.number, contactId: call.contactId ?? '', contactName: call.contactName },
  };
}

export function parseIncomingCallPayload({ serverCallId, startedAt, metadata }) {
  return {
    id: serverCallId,
    number: metadata?.number ?? '',
    contactId: metadata?.contactId || null,
    contactName: metadata?.contactName ?? '',
    startedAt: Date.parse(startedAt),
  };
}
