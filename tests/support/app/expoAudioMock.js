import { useState, useSyncExternalStore } from 'react';

import { createListenerSet } from '../../../dev/fakes/createListenerSet';

const DURATION_SECONDS = 8;

// As on iOS before 18.4, Ogg cannot be decoded.
function createPlayer(uri) {
  const listeners = createListenerSet();
  const error = uri.startsWith('data:audio/ogg') ? 'Cannot Open' : null;
  let status = { isLoaded: !error, error, playing: false, currentTime: 0, duration: DURATION_SECONDS };

  function updateStatus(fields) {
    status = { ...status, ...fields };
    listeners.notifyListeners();
  }
  return {
    subscribeToStatus: listeners.addListener,
    getStatus: () => status,
    play: () => updateStatus({ playing: true }),
    pause: () => updateStatus({ playing: false }),
    seekTo: async (currentTime) => updateStatus({ currentTime }),
    setPlaybackRate: (playbackRate) => updateStatus({ playbackRate }),
  };
}

const recorder = {
  uri: `data:audio/mp4;base64,${Buffer.from('recorded audio').toString('base64')}`,
  prepareToRecordAsync: jest.fn(async () => undefined),
  record: jest.fn(),
  stop: jest.fn(async () => undefined),
  getStatus: jest.fn(() => ({ isRecording: true, durationMillis: DURATION_SECONDS * 1000, metering: -20 })),
};

export const EXPO_AUDIO_MOCK = {
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => undefined),
  useAudioRecorder: () => recorder,
  useAudioPlayer: (uri) => useState(() => createPlayer(uri))[0],
  useAudioPlayerStatus: (player) => useSyncExternalStore(player.subscribeToStatus, player.getStatus),
};
