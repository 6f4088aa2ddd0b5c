// One row of searchDocuments. It opens the viewer, at the page of its hit if it has one.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Badge from '../../../components/common/Badge';
import Column from '../../../components/common/Column';
import HighlightedText from '../../../components/common/HighlightedText';
import IconBox from '../../../components/common/IconBox';
import IconButton from '../../../components/common/IconButton';
import Row from '../../../components/common/Row';
import Touchable from '../../../components/common/Touchable';
import { SIZES, SPACING } from '../../../constants/theme';
import { findOption } from '../../../utils/collections';
import { formatByteCount, formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { DOCUMENT_TYPES } from '../constants';
import useDocumentActions from '../hooks/useDocumentActions';
import TextStatus from './TextStatus';

const STATUS_ICONS = { Empty: 'scan-outline', Locked: 'lock-closed-outline' };

/** @param props.hasHouseName Names the house, for results from several houses. */
export default function DocumentRow({ row, hasHouseName }) {
  const { openViewer, openMenu } = useDocumentActions(row);
  const { hit } = row;
  const isSearchResult = row.searchWords.length > 0;
  const details = joinDetails(
    hasHouseName && row.houseName,
    findOption(DOCUMENT_TYPES, row.type).label,
    row.pageCount && formatCount(row.pageCount, 'page'),
    formatByteCount(row.byteCount),
  );

  return (
    <View>
      <Touchable onPress={openViewer} style={styles.content}>
        <Row gap="md" style={!isSearchResult && styles.beforeMenu}>
          <IconBox name={STATUS_ICONS[row.textStatus] ?? 'document-text-outline'} />
          <Column isFlexible>
            <HighlightedText variant="strong" numberOfLines={2} segments={row.titleSegments} />
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {details}
            </AppText>
          </Column>
          {isSearchResult && (
            <Badge label={hit ? `Page ${hit.pageNumber}` : 'Title'} tone={hit ? 'accent' : 'neutral'} />
          )}
        </Row>
        {hit?.snippet && <HighlightedText variant="small" tone="secondary" numberOfLines={2} segments={hit.snippet} />}
        {!hit && <TextStatus row={row} />}
      </Touchable>
      {!isSearchResult && (
        <IconButton
          icon="ellipsis-vertical"
          label={`Options for ${row.title}`}
          tone="muted"
          onPress={openMenu}
          style={styles.menu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  beforeMenu: { paddingRight: SIZES.touchTarget - SPACING.md },
  menu: { position: 'absolute', top: SPACING.sm, right: SPACING.xs },
});
