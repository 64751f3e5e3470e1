import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useContext, useEffect, useState } from 'react';

import { AttachmentContext } from './AttachmentContext';

const PLAYBACK_RATES = [1, 1.5, 2];
// By default, a pause on iOS deactivates the audio session, also under a call or a recording that has just started.
const PLAYER_OPTIONS = { updateInterval: 150, keepAudioSessionActive: true };
// The player reports no error for some files that the system cannot decode; they only never load.
const LOAD_TIMEOUT_MS = 4000;
const END_TOLERANCE_SECONDS = 0.2;

function logPlaybackError(error) {
  console.warn(`An audio player command failed: ${error.message}`);
}

/** Plays the local file `uri` of `attachment`. `progress` is a fraction, and times are in seconds. */
export function useAudioPlayback(attachment, uri) {
  const { activeAudioId, setActiveAudioId, requestPlayback } = useContext(AttachmentContext);
  const player = useAudioPlayer(uri, PLAYER_OPTIONS);
  const status = useAudioPlayerStatus(player);
  const [rate, setRate] = useState(PLAYBACK_RATES[0]);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { playing: isPlaying, isLoaded, currentTime } = status;
  const isActive = activeAudioId === attachment.id;
  const duration =
    Number.isFinite(status.duration) && status.duration > 0 ? status.duration : (attachment.durationMs ?? 0) / 1000;

  useEffect(() => {
    if (isPlaying && !isActive) {
      player.pause();
    }
  }, [player, isPlaying, isActive]);

  useEffect(() => {
    if (!isActive || isLoaded) {
      return undefined;
    }
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, isLoaded]);

  async function startPlayback() {
    setActiveAudioId(attachment.id);
    await setAudioModeAsync({ playsInSilentMode: true });
    if (currentTime > 0 && currentTime >= duration - END_TOLERANCE_SECONDS) {
      await player.seekTo(0);
    }
    player.play();
  }

  function cycleRate() {
    const nextRate = PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];
    player.setPlaybackRate(nextRate, 'high');
    setRate(nextRate);
  }

  return {
    isPlaying,
    isUnplayable: Boolean(status.error) || (hasTimedOut && !isLoaded),
    progress: duration > 0 ? Math.min(1, currentTime / duration) : 0,
    displayedTime: isPlaying || currentTime > 0 ? currentTime : duration,
    rate,
    cycleRate,
    togglePlayback: () => (isPlaying ? player.pause() : requestPlayback(() => startPlayback().catch(logPlaybackError))),
    seekToFraction: (fraction) => player.seekTo(fraction * duration).catch(logPlaybackError),
  };
}
