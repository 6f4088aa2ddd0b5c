// A screen that lists the rows of a live or paged query, in cards under optional section headings.
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import useListScrollReset from '../../hooks/useListScrollReset';
import Button from './Button';
import EmptyState from './EmptyState';
import QueryList from './QueryList';
import QueryStatus from './QueryStatus';
import Screen from './Screen';
import Section from './Section';

/**
 * Other props go to Screen.
 * @param props.rows Defaults to query.data.
 * @param props.getSection Returns `{ title, detail, titleTone }` for a row. Adjacent rows with one title share a card.
 * @param props.renderSection Replaces the default heading of a section. itemStyle styles a row with its heading.
 * @param props.toolbar An element that stays above the list; header scrolls with it.
 * @param props.headerQueries The live queries of header. The rows wait for them, so that no row moves under a tap.
 * @param props.emptyState Props of EmptyState.
 * @param props.onAdd Shows the footer button addLabel.
 */
export default function RecordList({
  query,
  rows = query.data,
  renderRow,
  getRowKey = (row) => row.id,
  getSection,
  renderSection = (section) => <Section {...section} style={styles.section} />,
  itemStyle,
  toolbar,
  header,
  headerQueries = [],
  listFooter,
  emptyState,
  addLabel,
  onAdd,
  ...screenProps
}) {
  const listRef = useListScrollReset(query);
  const pendingQuery = headerQueries.find((headerQuery) => headerQuery.data === undefined);

  function renderItem({ item: row, index }) {
    const section = getSection?.(row);
    const isInSection = (otherRow) => otherRow !== undefined && getSection?.(otherRow).title === section?.title;
    const isFirst = !isInSection(rows[index - 1]);
    return (
      <View style={itemStyle}>
        {isFirst && section && renderSection(section)}
        <View style={[styles.row, isFirst && styles.firstRow, !isInSection(rows[index + 1]) && styles.lastRow]}>
          {renderRow(row, index)}
        </View>
      </View>
    );
  }

  return (
    <Screen
      isScrollable={false}
      footer={onAdd && <Button icon="add" label={addLabel} onPress={onAdd} />}
      {...screenProps}
    >
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {rows && !pendingQuery ? (
        <QueryList
          ref={listRef}
          query={query}
          data={rows}
          renderItem={renderItem}
          keyExtractor={getRowKey}
          contentContainerStyle={toolbar ? styles.contentBelowToolbar : styles.content}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={listFooter || null}
          ListEmptyComponent={<EmptyState {...emptyState} />}
        />
      ) : (
        <QueryStatus query={pendingQuery ?? query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.sm },
  content: { padding: SPACING.lg },
  contentBelowToolbar: { padding: SPACING.lg, paddingTop: SPACING.sm },
  header: { gap: SPACING.lg, paddingBottom: SPACING.lg },
  section: { paddingBottom: SPACING.sm },
  row: {
    overflow: 'hidden',
    borderWidth: SIZES.border,
    borderBottomWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    marginBottom: SPACING.lg,
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
