import { AudioModule, createAudioPlayer, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createEmitter } from '../utils/async';
import { PermissionDeniedError } from '../utils/errors';
import createAudioAdapter from './audio';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } } },
  createAudioPlayer: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const URI = 'file:///cache/recording.m4a';
const audio = createAudioAdapter();

function createNativeObject(methodNames) {
  const { subscribe, emit } = createEmitter();
  const methods = Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn()]));
  return { ...methods, emit, uri: URI, addListener: (eventName, listener) => ({ remove: subscribe(listener) }) };
}

async function startTestRecording() {
  const recorder = createNativeObject(['prepareToRecordAsync', 'record', 'stop', 'release']);
  AudioModule.AudioRecorder.mockImplementationOnce(() => recorder);
  return { recorder, recording: await audio.startRecording({ maxDurationSec: 300 }) };
}

it('rejects without the microphone permission', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(audio.startRecording({ maxDurationSec: 300 })).rejects.toThrow(PermissionDeniedError);
});

it('keeps a recording that the native limit has stopped, and leaves the recording mode', async () => {
  const { recorder, recording } = await startTestRecording();
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ numberOfChannels: 1, outputFormat: expect.any(String) }),
  );
  expect(recorder.record).toHaveBeenCalledWith({ forDuration: 300 });
  recorder.emit({ isFinished: true, hasError: false });
  expect(await recording.stop()).toEqual({ uri: URI, extension: 'm4a', mimeType: 'audio/mp4' });
  expect(recorder.stop).not.toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true });
});

it('keeps the screen on only while it records', async () => {
  jest.clearAllMocks();
  const { recorder, recording } = await startTestRecording();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  recorder.emit({ isFinished: true });
  await recording.stop();
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

it('rejects when the event after a resolved stop carries an error', async () => {
  const { recorder, recording } = await startTestRecording();
  const result = recording.stop();
  setTimeout(() => recorder.emit({ isFinished: true, hasError: true, error: 'stop failed' }));
  await expect(result).rejects.toThrow('stop failed');
  expect(recorder.release).toHaveBeenCalledTimes(1);
});

it('seeks once the file is loaded, and does not play after stop', async () => {
  const player = createNativeObject(['play', 'pause', 'seekTo', 'remove', 'release']);
  createAudioPlayer.mockReturnValueOnce(player);
  const playback = await audio.startPlayback(URI, { startSec: 12, onError: jest.fn() });
  expect(player.seekTo).not.toHaveBeenCalled();
  player.emit({ isLoaded: true });
  playback.stop();
  await new Promise((resolve) => setTimeout(resolve));
  expect(player.seekTo).toHaveBeenCalledWith(12, 0, 0);
  expect(player.play).not.toHaveBeenCalled();
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('rejects a recording that a reset of the iOS media services has ended', async () => {
  const { recorder, recording } = await startTestRecording();
  recorder.emit({ isFinished: true, hasError: false, url: null, mediaServicesDidReset: true });
  await expect(recording.stop()).rejects.toThrow('Media services were reset');
});

it('releases the recorder and the screen if the microphone cannot be prepared', async () => {
  jest.clearAllMocks();
  const recorder = createNativeObject(['prepareToRecordAsync', 'release']);
  recorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Failed to configure audio session'));
  AudioModule.AudioRecorder.mockImplementationOnce(() => recorder);
  await expect(audio.startRecording({ maxDurationSec: 300 })).rejects.toThrow('audio session');
  expect(recorder.release).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('reports the progress, the end and an error of playback', async () => {
  const player = createNativeObject(['play']);
  createAudioPlayer.mockReturnValueOnce(player);
  const listeners = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  await audio.startPlayback(URI, { startSec: 0, ...listeners });
  [{ playing: true, currentTime: 2 }, { didJustFinish: true }, { error: 'Source error' }].forEach(player.emit);
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(listeners.onProgress.mock.calls).toEqual([[2]]);
  expect(listeners.onEnd).toHaveBeenCalledTimes(1);
  expect(listeners.onError).toHaveBeenCalledWith(new Error('Source error'));
});
