import { RecordingPresets, requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { convertDecibelsToLevel, createWaveform } from '../components/attachments/waveform';
import { reportError } from '../services/reportError';
import { RequestError } from '../services/RequestError';
import { createDraftFile } from '../store/attachments/attachmentThunks';
import { selectIsInCall } from '../store/calls/callsSlice';
import { selectIsInForeground } from '../store/device/deviceSlice';
import { useAsyncAction } from './useAsyncAction';

// 15 minutes of mono AAC at this bit rate take about 7 MB.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64000,
  isMeteringEnabled: true,
};
const MAX_DURATION_MS = 15 * 60 * 1000;
const METERING_INTERVAL_MS = 150;
const RECENT_LEVEL_COUNT = 32;

// While recording is allowed, iOS uses a Bluetooth headset's low-quality call profile.
function setRecordingAllowed(allowsRecording) {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

/**
 * `recording` is null or `{ durationMs, recentLevels }`. A finished recording goes to `onRecord` as a draft file.
 * When the microphone is not allowed, `startRecording` calls `onPermissionDenied('microphone')`. A recording finishes
 * when `isHidden` becomes true, a call starts or the user leaves the app.
 */
export function useVoiceRecorder({ isHidden, onRecord, onPermissionDenied }) {
  const dispatch = useDispatch();
  const isInForeground = useSelector(selectIsInForeground);
  // Recording changes the audio session, which a call owns.
  const isInCall = useSelector(selectIsInCall);
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const levelsRef = useRef([]);
  const isStoppingRef = useRef(false);
  const [recording, setRecording] = useState(null);
  const isRecording = recording !== null;

  const { runAction: startRecording } = useAsyncAction(async () => {
    if (isInCall) {
      throw new RequestError('call-in-progress');
    }
    if (!(await requestRecordingPermissionsAsync()).granted) {
      onPermissionDenied('microphone');
      return;
    }
    try {
      await setRecordingAllowed(true);
      // With options, the recorder writes a new file instead of replacing the previous recording.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
    } catch (cause) {
      throw new RequestError('recording-failed', { cause });
    }
    levelsRef.current = [];
    isStoppingRef.current = false;
    setRecording({ durationMs: 0, recentLevels: Array(RECENT_LEVEL_COUNT).fill(0) });
  });

  const { runAction: stopRecording } = useAsyncAction(async ({ shouldDiscard = false } = {}) => {
    isStoppingRef.current = true;
    await recorder.stop().finally(() => setRecording(null));
    if (!shouldDiscard) {
      const file = { uri: recorder.uri, name: 'voice-message.m4a', mime: 'audio/mp4' };
      const measurements = { durationMs: recording.durationMs, waveform: createWaveform(levelsRef.current) };
      onRecord(await dispatch(createDraftFile({ ...file, ...measurements })));
    }
  });

  const sampleRecording = useEffectEvent(() => {
    if (isStoppingRef.current) {
      return;
    }
    const { durationMillis, metering, isRecording: isRecorderRunning } = recorder.getStatus();
    const level = convertDecibelsToLevel(metering);
    levelsRef.current.push(level);
    setRecording(
      (current) =>
        current && {
          durationMs: Math.max(current.durationMs, Math.round(durationMillis)),
          recentLevels: [...current.recentLevels.slice(1), level],
        },
    );
    // iOS halts the recorder for a mobile call, and when a voice message starts to play.
    if (!isRecorderRunning || durationMillis >= MAX_DURATION_MS) {
      stopRecording();
    }
  });

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    const timer = setInterval(() => sampleRecording(), METERING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setRecordingAllowed(false).catch(reportError);
    };
  }, [isRecording]);

  // Android pauses timers in the background, so this cannot wait for the next sample.
  const shouldStop = isRecording && (!isInForeground || isInCall || isHidden);
  useEffect(() => {
    if (shouldStop) {
      stopRecording();
    }
  }, [shouldStop, stopRecording]);

  return { recording, startRecording, stopRecording };
}
