import { truncateText } from '@dostika/domain/truncateText';

const IOS_PLATFORM = 1;
const ANDROID_PLATFORM = 2;
// At 4 bytes a character, these keep an entry below the push networks' 4,096 bytes.
const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 300;

function createCallEntry(device, incomingCall, bundleId) {
  if (device.platform === 'android') {
    const data = { messageType: 'incomingCall', incomingCall };
    return { platform: ANDROID_PLATFORM, tokens: [device.pushToken], priority: 'high', data };
  }
  return {
    platform: IOS_PLATFORM,
    tokens: [device.voipToken],
    topic: `${bundleId}.voip`,
    push_type: 'voip',
    priority: 'high',
    expiration: 0,
    data: { incomingCall },
  };
}

function createAlertEntry(device, payload, bundleId) {
  const { recordId, route, userId } = payload;
  const tokens = [device.pushToken];
  const title = truncateText(payload.title, MAX_TITLE_LENGTH);
  const message = truncateText(payload.body, MAX_BODY_LENGTH);
  // expo-notifications reads custom data only from `body`.
  const body = { recordId, route, userId };

  if (device.platform === 'android') {
    return {
      platform: ANDROID_PLATFORM,
      tokens,
      priority: 'high',
      data: { title, message, body, channelId: 'default', tag: recordId },
    };
  }
  return {
    platform: IOS_PLATFORM,
    tokens,
    topic: bundleId,
    push_type: 'alert',
    title,
    message,
    collapse_id: recordId.slice(0, 64),
    sound: 'default',
    data: { body },
  };
}

/** Returns the relay's entry for one device, or null when the device has no token for this kind of push. */
export function createRelayEntry(device, payload, bundleId) {
  const entry = payload.incomingCall
    ? createCallEntry(device, payload.incomingCall, bundleId)
    : createAlertEntry(device, payload, bundleId);
  return entry.tokens[0] ? entry : null;
}
