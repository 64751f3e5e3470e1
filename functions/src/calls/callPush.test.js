import { readFileSync } from 'node:fs';

import { createIncomingCallPayload } from '@dostika/domain/calls';

import { createRelayEntry } from '../gateways/createRelayEntry.js';

// The native parsers cannot run without a phone, so these tests read the keys from their source.

const LIBRARY_PATH = 'node_modules/expo-callkit-telecom';
const KOTLIN_PATH = `${LIBRARY_PATH}/android/src/main/java/expo/modules/callkittelecom`;
const PARSERS = [
  { platform: 'ios', sourcePath: `${LIBRARY_PATH}/ios/Models/IncomingCallEvent.swift`, callerVariable: 'callerDict' },
  { platform: 'android', sourcePath: `${KOTLIN_PATH}/models/CallModels.kt`, callerVariable: 'map' },
];
const CALL = { id: 'in-1001-c1', number: '+905551112233', contactId: null, contactName: '', startedAt: 0 };

function createPushData(platform, callFields) {
  const incomingCall = createIncomingCallPayload({ ...CALL, ...callFields }, 'Private number');
  return createRelayEntry({ platform, pushToken: 'push', voipToken: 'voip' }, { incomingCall }, 'com.shop.app').data;
}

describe.each(PARSERS)('$platform', ({ platform, sourcePath, callerVariable }) => {
  function listParsedKeys(variableName) {
    const subscripts = readFileSync(sourcePath, 'utf8').matchAll(new RegExp(`\\b${variableName}\\["(\\w+)"\\]`, 'g'));
    return [...new Set([...subscripts].map(([, key]) => key))].sort();
  }

  test('the parser finds the call in the push data', () => {
    const data = createPushData(platform);

    expect(listParsedKeys('payload').filter((key) => key in data)).toEqual(['incomingCall']);
  });

  test('the call has exactly the keys that the parser reads', () => {
    expect(Object.keys(createPushData(platform).incomingCall).sort()).toEqual(listParsedKeys('event'));
  });

  test('the parser reads every key of the caller', () => {
    const { caller } = createPushData(platform).incomingCall;

    expect(listParsedKeys(callerVariable)).toEqual(expect.arrayContaining(Object.keys(caller)));
  });
});

test("Android's messaging service recognizes the message type", () => {
  const source = readFileSync(`${KOTLIN_PATH}/services/ExpoCallKitTelecomMessagingService.kt`, 'utf8');
  const [, typeKey] = /KEY_MESSAGE_TYPE = "(\w+)"/.exec(source);

  expect(source).toContain(`MESSAGE_TYPE_INCOMING_CALL = setOf("${createPushData('android')[typeKey]}"`);
});

test.each([
  [{}, { id: '+905551112233', displayName: '+90 555 111 22 33', phoneNumber: '+905551112233' }],
  [{ contactName: 'Elif' }, { id: '+905551112233', displayName: 'Elif' }],
  [{ number: '1002' }, { id: '1002', displayName: '1002' }],
  [{ number: '' }, { id: 'in-1001-c1', displayName: 'Private number' }],
])('a call with %j has the caller %j', (callFields, expectedCaller) => {
  expect(createPushData('ios', callFields).incomingCall.caller).toEqual(expectedCaller);
});
