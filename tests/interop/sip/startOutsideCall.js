import JsSIP from 'jssip';

import { getToneFrequency } from './createSipClient.js';
import { createToneStream } from './tones.js';

/**
 * Calls `extension` as the outside party `from`. Kamailio only relays a REFER, so this party follows it, as the
 * gateway behind a PBX does.
 */
export async function startOutsideCall({ webSocketUrl, domain, password }, { extension, from }) {
  const userAgent = new JsSIP.UA({
    sockets: [new JsSIP.WebSocketInterface(webSocketUrl)],
    uri: `sip:${from}@${domain}`,
    password,
    session_timers: false,
  });
  const tracks = [];

  // A hold disables the track of its call, so each call has its own.
  function createMediaOptions() {
    const mediaStream = createToneStream(getToneFrequency(from));
    tracks.push(...mediaStream.getTracks());
    return { mediaStream };
  }
  userAgent.on('newRTCSession', ({ session }) => {
    session.on('icecandidate', ({ ready }) => ready());
    session.on('refer', ({ accept }) => accept(null, createMediaOptions()));
  });
  await new Promise((resolve) => {
    userAgent.once('registered', resolve);
    userAgent.start();
  });
  userAgent.call(extension, createMediaOptions());

  return {
    extension: from,
    stopClient() {
      tracks.forEach((track) => track.stop());
      userAgent.stop();
    },
  };
}
