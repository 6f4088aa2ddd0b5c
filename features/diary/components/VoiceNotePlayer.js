// Plays, pauses and seeks one voice note.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import { COLORS, RADIUS, SPACING } from '../../../constants/theme';
import useVoicePlayer from '../hooks/useVoicePlayer';
import { formatDuration } from '../services/diaryText';
import SeekBar from './SeekBar';

/** @param props.index The position of voiceNote in its entry, which names its controls. */
export default function VoiceNotePlayer({ voiceNote, index, isDisabled, onDelete }) {
  const { isPlaying, positionSec, play, pause, seekTo } = useVoicePlayer(voiceNote);
  const { durationSec, waveform } = voiceNote;
  const label = `voice note ${index + 1}`;
  return (
    <Row style={[styles.player, !onDelete && styles.padded]}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={`${isPlaying ? 'Pause' : 'Play'} ${label}`}
        tone="onNavy"
        isDisabled={isDisabled}
        onPress={isPlaying ? pause : play}
        style={styles.button}
      />
      <SeekBar
        label={`Position in ${label}`}
        waveform={waveform}
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={seekTo}
      />
      <AppText variant="caption" tone="secondary" isNumeric>
        {`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
      </AppText>
      {onDelete && <IconButton icon="trash-outline" label={`Delete ${label}`} tone="danger" onPress={onDelete} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  player: { padding: SPACING.xs, borderRadius: RADIUS.dialog, backgroundColor: COLORS.surfaceMuted },
  padded: { paddingRight: SPACING.md },
  button: { borderRadius: RADIUS.control, backgroundColor: COLORS.primary },
});
