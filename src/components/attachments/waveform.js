import { MAX_WAVEFORM_LEVEL, WAVEFORM_LENGTH } from '@dostika/domain/attachments';

const SILENCE_DECIBELS = -50;

export function convertDecibelsToLevel(decibels) {
  const fraction = 1 - (decibels ?? SILENCE_DECIBELS) / SILENCE_DECIBELS;
  return Math.round(MAX_WAVEFORM_LEVEL * Math.min(1, Math.max(0, fraction)));
}

/** Reduces or stretches a recording's `levels` to a fixed count, keeping the peak of each interval. */
export function createWaveform(levels) {
  const intervalLength = levels.length / WAVEFORM_LENGTH;
  return Array.from({ length: WAVEFORM_LENGTH }, (element, index) =>
    Math.max(0, ...levels.slice(Math.floor(index * intervalLength), Math.ceil((index + 1) * intervalLength))),
  );
}
