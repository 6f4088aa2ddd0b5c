// One day of the diary list.
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Badge from '../../../components/common/Badge';
import Footnote from '../../../components/common/Footnote';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { SIZES, SPACING } from '../../../constants/theme';
import { findOption } from '../../../utils/collections';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/numbers';
import { joinDetails, normalizeSearchText, splitSearchWords } from '../../../utils/text';
import { WEATHER_OPTIONS } from '../constants';
import { describeCrews } from '../services/diaryText';
import EntryFacts from './EntryFacts';

/** Returns the first text of entry that contains a word of query, or else its first text. */
function selectSummary({ workDone, issues, visitors, crews }, query) {
  const texts = [workDone, issues, visitors, describeCrews(crews)].filter(Boolean);
  const words = splitSearchWords(query ?? '');
  return texts.find((text) => words.some((word) => normalizeSearchText(text).includes(word))) ?? texts[0];
}

export default function EntryRow({ entry, query, onPress }) {
  const { date, weather, workers, issues, photoIds, voiceNoteCount } = entry;
  const summary = selectSummary(entry, query);
  const mediaText = joinDetails(
    photoIds.length > 0 && formatCount(photoIds.length, 'photo'),
    voiceNoteCount > 0 && formatCount(voiceNoteCount, 'voice note'),
  );
  const label = joinDetails(
    formatDate(date),
    issues && 'Issue',
    findOption(WEATHER_OPTIONS, weather)?.label,
    workers > 0 && formatCount(workers, 'worker'),
    summary,
    mediaText,
  );
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Row isSpread isWrapping>
        <Row>
          <AppText variant="strong">{formatDate(date)}</AppText>
          {issues !== '' && <Badge label="Issue" tone="warning" />}
        </Row>
        <EntryFacts entry={entry} isCompact />
      </Row>
      {Boolean(summary) && (
        <AppText variant="small" tone="muted" numberOfLines={2}>
          {summary}
        </AppText>
      )}
      {mediaText !== '' && <Footnote icon="attach-outline" text={mediaText} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
