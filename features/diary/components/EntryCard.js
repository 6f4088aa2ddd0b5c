// A whole diary entry. Empty fields are hidden.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import { ROUTES } from '../../../constants/routes';
import { SPACING } from '../../../constants/theme';
import useToday from '../../../hooks/useToday';
import { sumBy } from '../../../utils/collections';
import { formatDateHeading } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { isCrewSettled } from '../services/crewService';
import { describeCrews } from '../services/diaryText';
import EntryFacts from './EntryFacts';
import EntryPhotos from './EntryPhotos';
import VoiceNotePlayer from './VoiceNotePlayer';

function TextBlock({ label, labelTone = 'muted', text }) {
  if (!text) return null;
  return (
    <Column gap="xxs">
      <AppText variant="caption" tone={labelTone}>
        {label}
      </AppText>
      <AppText selectable>{text}</AppText>
    </Column>
  );
}

function describeWages(crews) {
  const settledPaise = sumBy(crews.filter(isCrewSettled), 'wagePaise');
  const unsettledPaise = sumBy(crews, 'wagePaise') - settledPaise;
  return joinDetails(
    settledPaise > 0 && `${formatRupees(settledPaise)} in wages settled`,
    unsettledPaise > 0 && `${formatRupees(unsettledPaise)} in wages to settle`,
  );
}

/** @param props.entry A result of getDiaryEntry. */
export default function EntryCard({ entry, isReadOnly }) {
  const navigation = useNavigation();
  const { houseId, date, crews, photos, voiceNotes } = entry;
  const title = formatDateHeading(date, useToday());
  return (
    <Card>
      <Row>
        <Column gap="xxs" isFlexible>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <EntryFacts entry={entry} />
        </Column>
        {!isReadOnly && (
          <IconButton
            icon="create-outline"
            label="Edit diary entry"
            tone="secondary"
            onPress={() => navigation.navigate(ROUTES.diaryForm, { houseId, date })}
            style={styles.edit}
          />
        )}
      </Row>
      <TextBlock label="Work done" text={entry.workDone} />
      <TextBlock label={joinDetails('Workers', describeWages(crews))} text={describeCrews(crews)} />
      <TextBlock label="Visitors" text={entry.visitors} />
      <TextBlock label="Issues" labelTone="warning" text={entry.issues} />
      {voiceNotes.map((voiceNote, index) => (
        <VoiceNotePlayer key={voiceNote.id} voiceNote={voiceNote} index={index} />
      ))}
      {photos.length > 0 && <EntryPhotos photos={photos} title={title} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  edit: { marginRight: -SPACING.sm },
});
