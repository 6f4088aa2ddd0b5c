// The voice notes of the diary form, with the recorder.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import useDraftAttachments from '../../../components/forms/useDraftAttachments';
import useFormField from '../../../components/forms/useFormField';
import { confirmDeletion } from '../../../components/overlays/dialogs';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { MAX_VOICE_NOTE_SEC, WAVEFORM_BAR_COUNT } from '../constants';
import useVoiceRecorder from '../hooks/useVoiceRecorder';
import { formatDuration } from '../services/diaryText';
import VoiceNotePlayer from './VoiceNotePlayer';
import Waveform from './Waveform';

function RecordingBar({ progress: { durationSec, waveform }, onStop }) {
  return (
    <Row style={styles.recording}>
      <IconButton icon="stop" label="Stop recording" tone="onNavy" onPress={onStop} style={styles.stop} />
      <Column isFlexible>
        <Waveform waveform={waveform} filledFraction={waveform.length / WAVEFORM_BAR_COUNT} />
      </Column>
      <Column>
        <AppText variant="tag" tone="danger" align="right">
          Recording
        </AppText>
        <AppText role="timer" variant="label" align="right" isNumeric>
          {`${formatDuration(durationSec)} / ${formatDuration(MAX_VOICE_NOTE_SEC)}`}
        </AppText>
      </Column>
    </Row>
  );
}

export default function VoiceNotesField({ name }) {
  const { value: voiceNotes, isReadOnly } = useFormField(name);
  const { appendAttachment, removeAttachment } = useDraftAttachments(name);
  const { progress, startRecording, stopRecording } = useVoiceRecorder(appendAttachment);

  async function deleteVoiceNote({ id }) {
    if (await confirmDeletion({ title: 'Delete this voice note?' })) await removeAttachment(id);
  }

  return (
    <Column gap="sm">
      {voiceNotes.map((voiceNote, index) => (
        <VoiceNotePlayer
          key={voiceNote.id}
          voiceNote={voiceNote}
          index={index}
          isDisabled={progress !== null}
          onDelete={!isReadOnly && (() => deleteVoiceNote(voiceNote))}
        />
      ))}
      {progress && <RecordingBar progress={progress} onStop={stopRecording} />}
      {!progress && !isReadOnly && (
        <Button
          variant="secondary"
          icon="mic-outline"
          iconTone="accent"
          label="Record a voice note"
          onPress={startRecording}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  recording: {
    padding: SPACING.xs,
    paddingRight: SPACING.md,
    borderWidth: SIZES.border,
    borderColor: COLORS.dangerBorder,
    borderRadius: RADIUS.dialog,
    backgroundColor: COLORS.dangerFill,
  },
  stop: { borderRadius: RADIUS.control, backgroundColor: COLORS.danger },
});
