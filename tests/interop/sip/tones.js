import wrtc from '@roamhq/wrtc';

const SAMPLE_RATE = 48000;
const FRAME_MS = 10;
const FRAME_SAMPLE_COUNT = (SAMPLE_RATE * FRAME_MS) / 1000;
const AMPLITUDE = 10000;
const MIN_DETECTED_AMPLITUDE = 2000;
const WINDOW_FRAME_COUNT = 30;
const MIN_TONE_FRAME_COUNT = 10;

/** Returns a MediaStream with a sine tone. `frequency` is a multiple of 100 Hz, so that every frame is the same. */
export function createToneStream(frequency) {
  const source = new wrtc.nonstandard.RTCAudioSource();
  const track = source.createTrack();
  const samples = Int16Array.from(
    { length: FRAME_SAMPLE_COUNT },
    (value, index) => AMPLITUDE * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE),
  );
  const timer = setInterval(() => {
    if (track.readyState === 'ended') {
      clearInterval(timer);
    } else {
      source.onData({ samples, sampleRate: SAMPLE_RATE });
    }
  }, FRAME_MS);
  return new wrtc.MediaStream([track]);
}

// One bin of the discrete Fourier transform.
function measureAmplitude({ samples, sampleRate }, frequency) {
  const step = (2 * Math.PI * frequency) / sampleRate;
  const real = samples.reduce((sum, sample, index) => sum + sample * Math.cos(step * index), 0);
  const imaginary = samples.reduce((sum, sample, index) => sum + sample * Math.sin(step * index), 0);
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

/** Keeps the latest frames of a received audio track. */
export function createToneDetector(track) {
  const sink = new wrtc.nonstandard.RTCAudioSink(track);
  let frames = [];
  sink.ondata = (frame) => {
    frames = [...frames, frame].slice(-WINDOW_FRAME_COUNT);
  };

  return {
    hasTone(frequency) {
      const toneFrames = frames.filter((frame) => measureAmplitude(frame, frequency) > MIN_DETECTED_AMPLITUDE);
      return toneFrames.length >= MIN_TONE_FRAME_COUNT;
    },
    stopDetector: () => sink.stop(),
  };
}
