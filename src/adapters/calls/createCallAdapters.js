import { mediaDevices, registerGlobals } from '@livekit/react-native-webrtc';

import { createSecureStorage } from './createSecureStorage';
import { createSoftphoneGateway } from './createSoftphoneGateway';
import { createSystemCalls } from './createSystemCalls';

/** Only the production entry imports this, because Expo Go has neither WebRTC nor CallKit. */
export function createCallAdapters() {
  registerGlobals();
  return {
    softphoneGateway: createSoftphoneGateway({ openMicrophone: () => mediaDevices.getUserMedia({ audio: true }) }),
    systemCalls: createSystemCalls(),
    secureStorage: createSecureStorage(),
  };
}
