// Reduces measured sound levels to the bars of a waveform.
import { WAVEFORM_BAR_COUNT, WAVEFORM_MAX_LEVEL } from '../constants';

const SILENCE_DB = -50;

/** Returns the digit for levelDb, a level relative to full scale. */
export function toWaveformDigit(levelDb) {
  return Math.round(WAVEFORM_MAX_LEVEL * Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB)));
}

/** Returns WAVEFORM_BAR_COUNT digits, each the peak of an equal share of levelsDb, or null if levelsDb is empty. */
export function buildWaveform(levelsDb) {
  if (levelsDb.length === 0) return null;
  const getOffset = (barIndex) => (barIndex * levelsDb.length) / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    toWaveformDigit(Math.max(...levelsDb.slice(Math.floor(getOffset(index)), Math.ceil(getOffset(index + 1))))),
  ).join('');
}
