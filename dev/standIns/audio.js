// The interface of adapters/audio.js on MediaRecorder and the audio element. Durations follow the simulated clock.
import { PermissionDeniedError } from '../../utils/errors';
import { assertPermissionGranted } from './deviceStore';
import { readBlob, writeTemporaryBlob } from './files';
import { clock } from './system';

const LEVEL_SAMPLE_COUNT = 8192;

async function openMicrophone() {
  assertPermissionGranted('microphone');
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    throw error.name === 'NotAllowedError' ? new PermissionDeniedError('microphone', error) : error;
  }
}

function measurePeakDb(analyser) {
  const samples = new Float32Array(LEVEL_SAMPLE_COUNT);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

export const audio = {
  async startRecording() {
    const stream = await openMicrophone();
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: LEVEL_SAMPLE_COUNT });
    context.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream, { mimeType: 'audio/webm' });
    const recordedBlob = new Promise((resolve) =>
      recorder.addEventListener('dataavailable', ({ data }) => resolve(data)),
    );
    recorder.start();
    const startTimeMs = clock.getMonotonicTimeMs();

    return {
      getStatus: () => ({
        isRecording: recorder.state === 'recording',
        durationMs: clock.getMonotonicTimeMs() - startTimeMs,
        levelDb: measurePeakDb(analyser),
      }),
      async stop() {
        recorder.stop();
        const blob = await recordedBlob;
        stream.getTracks().forEach((track) => track.stop());
        await context.close();
        return { uri: await writeTemporaryBlob(blob), extension: 'webm', mimeType: 'audio/webm' };
      },
    };
  },

  async startPlayback(uri, { startSec, onProgress, onEnd, onError }) {
    const objectUrl = URL.createObjectURL(await readBlob(uri));
    const element = new Audio(objectUrl);
    element.addEventListener('timeupdate', () => onProgress(element.currentTime));
    element.addEventListener('ended', () => onEnd());
    element.addEventListener('error', () => onError(element.error));
    element.currentTime = startSec;
    element.play().catch(onError);
    return {
      stop() {
        element.removeAttribute('src');
        element.load();
        URL.revokeObjectURL(objectUrl);
      },
    };
  },
};
