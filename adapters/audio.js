// The microphone and the loudspeaker.
import {
  AudioModule,
  RecordingPresets,
  createAudioPlayer,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { PermissionDeniedError } from '../utils/errors';

const RECORDING_OVERRIDES = { numberOfChannels: 1, bitRate: 64_000, isMeteringEnabled: true };
const KEEP_AWAKE_TAG = 'voiceNote';
const FINISH_EVENT_TIMEOUT_MS = 2000;
const PROGRESS_INTERVAL_MS = 200;

// iOS resets omitted fields, and rejects allowsRecording without playsInSilentMode.
const setRecordingAllowed = (allowsRecording) => setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

/** Never rejects, so that a finished recording is kept. Playback sets the audio mode again. */
async function releaseRecorder(recorder) {
  recorder.release();
  await Promise.all([setRecordingAllowed(false), deactivateKeepAwake(KEEP_AWAKE_TAG)]).catch((error) =>
    console.warn('Resetting the audio mode or the screen timeout failed', error),
  );
}

/** Returns the function that stops recorder and resolves to its final status, or to `{}` if none is emitted in time. */
function createRecorderStopper(recorder) {
  let finalStatus = null;
  let onFinish = null;
  const subscription = recorder.addListener('recordingStatusUpdate', (update) => {
    if (!update.isFinished) return;
    finalStatus ??= update;
    onFinish?.();
  });

  return async function stopRecorder() {
    let timeoutId;
    try {
      if (!finalStatus) await recorder.stop();
      if (!finalStatus) {
        await new Promise((resolve) => {
          onFinish = resolve;
          timeoutId = setTimeout(resolve, FINISH_EVENT_TIMEOUT_MS);
        });
      }
      return finalStatus ?? {};
    } finally {
      clearTimeout(timeoutId);
      subscription.remove();
    }
  };
}

export default function createAudioAdapter() {
  return {
    /**
     * Resolves to `{ getStatus, stop }`. getStatus returns `{ isRecording, durationMs, levelDb }`. stop must be called
     * once, and resolves to `{ uri, extension, mimeType }` of a temporary file that the caller removes.
     * @throws {PermissionDeniedError}
     */
    async startRecording({ maxDurationSec }) {
      if (!(await requestRecordingPermissionsAsync()).granted) throw new PermissionDeniedError('microphone');
      await setRecordingAllowed(true);
      const options = { ...RecordingPresets.HIGH_QUALITY, ...RECORDING_OVERRIDES };
      const recorder = new AudioModule.AudioRecorder({ ...options, ...options[Platform.OS] });
      const stopRecorder = createRecorderStopper(recorder);
      try {
        // The screen timeout would send the app to the background, which ends the recording.
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
        await recorder.prepareToRecordAsync(options);
        recorder.record({ forDuration: maxDurationSec });
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
      const { uri } = recorder;

      return {
        getStatus() {
          const { isRecording, durationMillis, metering } = recorder.getStatus();
          return { isRecording, durationMs: durationMillis, levelDb: metering };
        },
        async stop() {
          try {
            const { hasError, error, mediaServicesDidReset } = await stopRecorder();
            // iOS reports a reset without hasError, although it never finishes the file.
            if (mediaServicesDidReset) throw new Error(`Media services were reset while recording to ${uri}`);
            if (hasError) throw new Error(`Recording to ${uri} failed: ${error}`);
            return { uri, extension: 'm4a', mimeType: 'audio/mp4' };
          } finally {
            await releaseRecorder(recorder);
          }
        },
      };
    },

    /** Plays the file from startSec. Resolves to `{ stop }`, which must be called once, also after onEnd or onError. */
    async startPlayback(uri, { startSec, onProgress, onEnd, onError }) {
      await setRecordingAllowed(false);
      const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS });
      let isStarted = false;
      let isStopped = false;

      async function seekAndPlay() {
        isStarted = true;
        if (startSec > 0) await player.seekTo(startSec, 0, 0);
        if (!isStopped) player.play();
      }

      const subscription = player.addListener('playbackStatusUpdate', (update) => {
        if (update.error) onError(new Error(update.error));
        else if (update.didJustFinish) onEnd();
        else if (update.playing) onProgress(update.currentTime);
        else if (update.isLoaded && !isStarted) seekAndPlay().catch(onError);
      });
      if (startSec === 0 || player.isLoaded) seekAndPlay().catch(onError);

      return {
        stop() {
          isStopped = true;
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
        },
      };
    },
  };
}
