// Records voice notes into a field of a RecordForm, which stops a running recording before it saves or closes.
import { useEffect, useRef, useState } from 'react';
import { useRecordForm } from '../../../components/forms/RecordFormContext';
import { showDialog } from '../../../components/overlays/dialogs';
import { useDeps } from '../../../contexts/DepsContext';
import { reportError, showToast } from '../../../contexts/overlays';
import { getUserMessage } from '../../../utils/errors';
import { MAX_VOICE_NOTE_SEC } from '../constants';
import { recordVoiceNote } from '../services/voiceRecording';

/** Only the Discard button gives the recording up; Back tries again. */
async function confirmRetry(error) {
  const actions = [
    { key: 'discard', label: 'Discard', variant: 'danger' },
    { label: 'Try again', variant: 'primary' },
  ];
  return (
    (await showDialog({ title: 'The voice note is not saved yet', message: getUserMessage(error), actions })) !==
    'discard'
  );
}

/**
 * Returns `{ progress, startRecording, stopRecording }`. progress is `{ durationSec, waveform }`, or null while idle.
 * @param commit As for importFile.
 */
export default function useVoiceRecorder(commit) {
  const deps = useDeps();
  const { registerPendingInput } = useRecordForm();
  const [progress, setProgress] = useState(null);
  const finishActiveRecording = useRef(null);

  async function runRecording(signal) {
    try {
      const { durationSec } = await recordVoiceNote(deps, { signal, onProgress: setProgress, confirmRetry }, commit);
      if (durationSec === MAX_VOICE_NOTE_SEC) showToast('Stopped at 5 minutes. The voice note is kept.');
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  }

  async function startRecording() {
    if (finishActiveRecording.current) return;
    const controller = new AbortController();
    const outcome = runRecording(controller.signal);
    finishActiveRecording.current = () => {
      controller.abort();
      return outcome;
    };
    const unregisterInput = registerPendingInput(finishActiveRecording.current);
    await outcome;
    unregisterInput();
    finishActiveRecording.current = null;
    setProgress(null);
  }

  useEffect(
    () => () => {
      finishActiveRecording.current?.();
    },
    [],
  );

  return { progress, startRecording, stopRecording: () => finishActiveRecording.current?.() };
}
