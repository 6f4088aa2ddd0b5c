// The RecordList props of each tab of the preview. Each builder takes the state of ImportPreviewScreen.
import ChipGroup from '../../../components/common/ChipGroup';
import Footnote from '../../../components/common/Footnote';
import Notice from '../../../components/common/Notice';
import { formatDateBounds } from '../../../utils/dateRanges';
import { formatNumber } from '../../../utils/numbers';
import { EXPENSE_CATEGORIES, PAYMENT_MODES } from '../../expenses/constants';
import { ROW_GROUPS } from '../constants';
import { listMissingFields } from '../services/columnTitles';
import { isRowSelected } from '../services/duplicateRows';
import { assignColumnField, selectAmountTable } from '../services/sheetColumns';
import ColumnRow from './ColumnRow';
import ImportTotalCard from './ImportTotalCard';
import OmittedRow from './OmittedRow';
import PreviewNotices from './PreviewNotices';
import ReadingOptions from './ReadingOptions';
import SheetExpenseRow from './SheetExpenseRow';
import WordMatchRow from './WordMatchRow';

const NO_ROWS = {
  icon: 'document-outline',
  title: 'No expenses to show',
  message: 'Check the sheet, then go back and choose it again.',
};
const CATEGORY_SECTION = { title: 'Category words', optionName: 'chosenCategories', options: EXPENSE_CATEGORIES };
const MODE_SECTION = { title: 'Payment modes', optionName: 'chosenModes', options: PAYMENT_MODES };

function buildRowsTab({ preview, rowsByGroup, summary, view, selection, updateView, updateOptions, selectRow }) {
  const groupOptions = ROW_GROUPS.filter(({ key }) => rowsByGroup[key].length > 0).map(({ key, label }) => ({
    key,
    label: `${label} (${formatNumber(rowsByGroup[key].length)})`,
  }));
  const firstGroup = groupOptions[0]?.key ?? 'New';
  const group = rowsByGroup[view.group].length > 0 ? view.group : firstGroup;
  const emptyDetail = rowsByGroup.New.length > 0 ? 'No row is ticked' : 'This sheet has nothing new';

  return {
    rows: rowsByGroup[group],
    getRowKey: (row) => `row:${row.rowNumber}`,
    header: (
      <>
        <ImportTotalCard
          label="To import"
          expenseCount={summary.rowCount}
          totalPaise={summary.totalPaise}
          detail={summary.rowCount > 0 ? formatDateBounds(summary) : emptyDetail}
        />
        {groupOptions.length > 0 && (
          <ChipGroup
            label="Rows to show"
            options={groupOptions}
            value={group}
            onChange={(key) => updateView({ group: key })}
          />
        )}
        {group === firstGroup && (
          <PreviewNotices
            preview={preview}
            selectedRows={summary.selectedRows}
            onChangeView={updateView}
            onChangeOptions={updateOptions}
          />
        )}
      </>
    ),
    renderRow: (row) =>
      row.date ? (
        <SheetExpenseRow
          row={row}
          duplicate={preview.duplicates.get(row.rowNumber)}
          isSelected={isRowSelected(row, preview.duplicates, selection)}
          onChange={(isSelected) => selectRow(row.rowNumber, isSelected)}
        />
      ) : (
        <OmittedRow row={row} />
      ),
  };
}

function buildColumnsTab({ preview, options, updateView, updateOptions }) {
  const columnFields = preview.columns.map((column) => column.field);
  const hasRequiredFields = listMissingFields(new Set(columnFields)).length === 0;

  function changeColumn(columnIndex, field) {
    // A refused sheet shows this tab, which stays open when the sheet becomes readable.
    updateView({ tab: 'Columns' });
    const nextFields = assignColumnField(columnFields, columnIndex, field);
    const titles = preview.columns.map((column) => column.title);
    return updateOptions({ columnFields: field === 'amount' ? selectAmountTable(nextFields, titles) : nextFields });
  }

  return {
    rows: preview.columns.filter((column) => column.title || column.example),
    getRowKey: (column) => `column:${column.index}`,
    getSection: () => ({ title: 'In your sheet', detail: 'Read as' }),
    header: (
      <>
        {preview.isRefused && <Notice tone="danger" message={preview.errors[0].message} />}
        {hasRequiredFields && <ReadingOptions preview={preview} options={options} onChange={updateOptions} />}
      </>
    ),
    renderRow: (column) => <ColumnRow column={column} onChange={(field) => changeColumn(column.index, field)} />,
  };
}

function buildCategoriesTab({ preview, options, updateOptions }) {
  return {
    rows: [
      ...preview.categoryMatches.map((match) => ({ match, section: CATEGORY_SECTION })),
      ...preview.modeMatches.map((match) => ({ match, section: MODE_SECTION })),
    ],
    getRowKey: ({ match, section }) => `${section.optionName}:${match.id}`,
    getSection: ({ section }) => ({ title: section.title, detail: 'Read as' }),
    header: <Footnote text="A change applies to every row with that word. A word with no match stays in the note." />,
    renderRow: ({ match, section }) => (
      <WordMatchRow
        match={match}
        options={section.options}
        onChange={(key) =>
          updateOptions({ [section.optionName]: new Map(options[section.optionName]).set(match.id, key) })
        }
      />
    ),
  };
}

const TAB_BUILDERS = { Rows: buildRowsTab, Columns: buildColumnsTab, Categories: buildCategoriesTab };

/** @param tab A key of PREVIEW_TABS. */
export function buildTabProps(tab, state) {
  return { emptyState: NO_ROWS, ...TAB_BUILDERS[tab](state) };
}
