jest.mock('@livekit/react-native-webrtc', () => ({ registerGlobals: jest.fn() }));

jest.mock('expo-callkit-telecom', () => ({
  addAudioRouteChangedListener: jest.fn(),
  addCallAnsweredListener: jest.fn(),
  addCallEndedListener: jest.fn(),
  addCallSessionAddedListener: jest.fn(),
  addCallSessionRemovedListener: jest.fn(),
  addReportedCallEndedListener: jest.fn(),
  addSetHeldActionListener: jest.fn(),
  addSetMutedActionListener: jest.fn(),
  addVoIPPushTokenUpdatedListener: jest.fn(),
  failIncomingCallConnected: jest.fn(),
  fulfillIncomingCallConnected: jest.fn(),
  getActiveCallSession: jest.fn(async () => null),
  prepareAudioSessionForCall: jest.fn(),
  reportCallEnded: jest.fn(async () => undefined),
  reportIncomingCall: jest.fn(),
  startOutgoingCall: jest.fn(),
}));
