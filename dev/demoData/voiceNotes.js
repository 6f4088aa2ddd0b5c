// A demo voice note: a synthesized hum in a WAV file.
import { buildWaveform } from '../../features/diary/services/waveform';
import { getMediaUri } from '../../services/attachments/mediaFiles';
import { createId, insertRecord } from '../../services/database/records';

const SAMPLE_RATE = 8000;
const DURATION_SEC = 14;
const PULSES_PER_SEC = 2;
const PITCH_HZ = 220;
const LEVELS_DB = Array.from({ length: DURATION_SEC * PULSES_PER_SEC }, (_, index) => -4 - ((index * index * 7) % 41));

/** Returns the unsigned 8-bit sample at sampleIndex. */
function getSample(sampleIndex) {
  const timeSec = sampleIndex / SAMPLE_RATE;
  const pulsePosition = timeSec * PULSES_PER_SEC;
  const amplitude = 10 ** (LEVELS_DB[Math.floor(pulsePosition)] / 20) * Math.sin(Math.PI * pulsePosition);
  return Math.round(128 + 127 * amplitude * Math.sin(2 * Math.PI * PITCH_HZ * timeSec));
}

function encodeWav() {
  const sampleCount = SAMPLE_RATE * DURATION_SEC;
  const encodeText = (text) => [...new TextEncoder().encode(text)];
  const encodeUint16 = (value) => [value & 0xff, (value >> 8) & 0xff];
  const encodeUint32 = (value) => [...encodeUint16(value), ...encodeUint16(value >> 16)];
  // The format chunk declares PCM, one channel, one byte per frame and 8 bits per sample.
  const header = [
    encodeText('RIFF'),
    encodeUint32(36 + sampleCount),
    encodeText('WAVEfmt '),
    encodeUint32(16),
    [1, 1].flatMap(encodeUint16),
    [SAMPLE_RATE, SAMPLE_RATE].flatMap(encodeUint32),
    [1, 8].flatMap(encodeUint16),
    encodeText('data'),
    encodeUint32(sampleCount),
  ].flat();
  return new Uint8Array(header.length + sampleCount).map(
    (_, index) => header[index] ?? getSample(index - header.length),
  );
}

export async function addDemoVoiceNote(deps, { hasMedia }, diaryId) {
  const id = createId();
  const path = `${id}.wav`;
  const bytes = hasMedia ? encodeWav() : [];
  if (hasMedia) await deps.files.writeBytes(getMediaUri(deps, path), bytes);
  await insertRecord(deps, 'attachments', {
    id,
    diaryId,
    path,
    mimeType: 'audio/wav',
    byteCount: bytes.length,
    durationSec: DURATION_SEC,
    waveform: buildWaveform(LEVELS_DB),
  });
}
