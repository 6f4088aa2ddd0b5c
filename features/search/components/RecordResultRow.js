// A row of searchRecords, with its matches marked and an excerpt of its text below.
import { StyleSheet } from 'react-native';
import HighlightedText from '../../../components/common/HighlightedText';
import ListRow from '../../../components/common/ListRow';
import Touchable from '../../../components/common/Touchable';
import { SPACING } from '../../../constants/theme';
import { matchesCode } from '../../../services/textMatches';
import { formatDate } from '../../../utils/dates';
import { buildExcerpt, buildMatchPattern, splitAtMatches } from '../../../utils/highlights';
import { formatRupees } from '../../../utils/money';
import { buildSearchText, joinDetails } from '../../../utils/text';
import { getResultContent } from './resultContent';

/** A phone number or a code that was typed with other separators is marked as it is stored. */
function listMarkedWords({ searchWords, isPhoneMatch, phone }, codeText) {
  const isCodeMatch = searchWords.some((word) => !codeText.includes(word) && matchesCode(codeText, word));
  return [...searchWords, isPhoneMatch && phone, isCodeMatch && codeText].filter(Boolean);
}

export default function RecordResultRow({ row, hasHouseName, onPress }) {
  const {
    RowComponent = ListRow,
    title,
    caption,
    date,
    amountPaise,
    texts,
    hiddenTexts,
    code,
    ...rowProps
  } = getResultContent(row);
  const words = listMarkedWords(row, buildSearchText(code));
  const pattern = buildMatchPattern(words);
  const excerpt = buildExcerpt(words, texts, hiddenTexts);
  const context = joinDetails(hasHouseName && row.houseName, row.isArchived && 'Archived');
  const subtitleSegments = [
    ...splitAtMatches(context && caption ? `${context} · ` : context, null),
    ...splitAtMatches(caption ?? '', pattern),
  ];

  return (
    <Touchable onPress={onPress}>
      <RowComponent
        title={<HighlightedText variant="strong" segments={splitAtMatches(title, pattern)} />}
        titleLineCount={0}
        subtitle={
          subtitleSegments.length > 0 && <HighlightedText variant="caption" tone="muted" segments={subtitleSegments} />
        }
        {...(amountPaise !== undefined && {
          value: (
            <HighlightedText
              variant="strong"
              segments={[{ text: formatRupees(amountPaise), isMatch: row.isAmountMatch }]}
            />
          ),
        })}
        {...(date && { detail: formatDate(date) })}
        {...rowProps}
      />
      {excerpt.length > 0 && (
        <HighlightedText variant="small" tone="secondary" numberOfLines={2} segments={excerpt} style={styles.excerpt} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  excerpt: { marginHorizontal: SPACING.lg, marginTop: -SPACING.xxs, marginBottom: SPACING.md },
});
