// Plays voice notes, one at a time. A paused note holds no native player.
import { getMediaUri } from '../../../services/attachments/mediaFiles';
import { AppError } from '../../../utils/errors';

export const INITIAL_PLAYER_STATE = { isPlaying: false, positionSec: 0 };

let pauseActivePlayer = null;

export function pauseVoicePlayback() {
  pauseActivePlayer?.();
}

/**
 * Returns `{ play, pause, seekTo }` for the attachment voiceNote.
 * @param listeners.onChange Receives `{ isPlaying, positionSec }`.
 * @param listeners.onError Receives an AppError if the file is missing or cannot be decoded.
 */
export function createVoicePlayer(deps, voiceNote, { onChange, onError }) {
  const uri = getMediaUri(deps, voiceNote.path);
  const clampPosition = (positionSec) => Math.min(voiceNote.durationSec, Math.max(0, positionSec));
  let state = INITIAL_PLAYER_STATE;
  let activeSession = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange(state);
  }

  function pause() {
    if (!activeSession) return;
    activeSession.playback?.stop();
    activeSession = null;
    pauseActivePlayer = null;
    updateState({ isPlaying: false });
  }

  function rewind() {
    pause();
    updateState({ positionSec: 0 });
  }

  function reportFailure(cause) {
    pause();
    onError(new AppError(`Playback of ${uri} failed`, { userMessage: 'This voice note could not be played.', cause }));
  }

  async function play() {
    pauseVoicePlayback();
    const session = {};
    const bindToSession = (listener) => (value) => activeSession === session && listener(value);
    activeSession = session;
    pauseActivePlayer = pause;
    updateState({ isPlaying: true, positionSec: state.positionSec < voiceNote.durationSec ? state.positionSec : 0 });
    try {
      if (!(await deps.files.getSize(uri))) throw new Error(`${uri} is empty or missing`);
      session.playback = await deps.audio.startPlayback(uri, {
        startSec: state.positionSec,
        onProgress: bindToSession((positionSec) => updateState({ positionSec: clampPosition(positionSec) })),
        onEnd: bindToSession(rewind),
        onError: bindToSession(reportFailure),
      });
      if (activeSession !== session) session.playback.stop();
    } catch (error) {
      bindToSession(reportFailure)(error);
    }
  }

  async function seekTo(positionSec) {
    const wasPlaying = state.isPlaying;
    pause();
    updateState({ positionSec: clampPosition(positionSec) });
    if (wasPlaying && positionSec < voiceNote.durationSec) await play();
  }

  return { play, pause, seekTo };
}
