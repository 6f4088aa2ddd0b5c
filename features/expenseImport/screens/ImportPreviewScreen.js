// Shows how route.params.text is understood, takes the owner's corrections, and imports the selected rows.
import { useMemo, useState } from 'react';
import Button from '../../../components/common/Button';
import RecordList from '../../../components/common/RecordList';
import SegmentedControl from '../../../components/common/SegmentedControl';
import { ROUTES } from '../../../constants/routes';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import { showToast } from '../../../contexts/overlays';
import { formatCount } from '../../../utils/numbers';
import { buildTabProps } from '../components/previewTabs';
import { PREVIEW_TABS } from '../constants';
import useDiscardConfirmation from '../hooks/useDiscardConfirmation';
import useSheetPreview from '../hooks/useSheetPreview';
import { importExpenseRows } from '../services/expenseImportService';
import { groupPreviewRows, summarizeSelection } from '../services/previewSummary';

const IMPORT_TASK = { title: 'Importing expenses', isCancellable: true };

export default function ImportPreviewScreen({ navigation, route }) {
  const { houseId, fileName, text } = route.params;
  const deps = useDeps();
  const previewQuery = useSheetPreview(houseId, text);
  const { data: preview, options, updateOptions } = previewQuery;
  const [view, setView] = useState({ tab: 'Rows', group: 'New' });
  const [selection, setSelection] = useState({});
  const [isImported, setIsImported] = useState(false);
  const rowsByGroup = useMemo(() => preview && groupPreviewRows(preview), [preview]);
  const summary = useMemo(() => preview && summarizeSelection(preview, selection), [preview, selection]);
  useDiscardConfirmation(Object.keys({ ...options, ...selection }).length > 0);

  const updateView = (changes) => setView((currentView) => ({ ...currentView, ...changes }));
  const selectRow = (rowNumber, isSelected) =>
    setSelection((currentSelection) => ({ ...currentSelection, [rowNumber]: isSelected }));

  async function importSelectedRows() {
    const fields = { houseId, fileName, rows: preview.rows, selection };
    const expenseImport = await runLongTask(IMPORT_TASK, (task) => importExpenseRows(deps, fields, task));
    // The button stays on screen during the transition, and must not import a selected duplicate again.
    setIsImported(true);
    if (expenseImport) navigation.replace(ROUTES.expenseImportResult, { houseId, importId: expenseImport.id });
    else showToast('The house already has these rows.');
  }

  const isReadable = preview?.isRefused === false;
  const tab = preview?.isRefused ? 'Columns' : view.tab;
  const state = { preview, options, rowsByGroup, summary, view, selection, updateView, updateOptions, selectRow };

  return (
    <RecordList
      key={tab}
      kind="form"
      title="Check and import"
      subtitle={fileName}
      query={previewQuery}
      {...(preview && buildTabProps(tab, state))}
      toolbar={
        isReadable && (
          <SegmentedControl
            label="Preview"
            options={PREVIEW_TABS}
            value={tab}
            onChange={(key) => updateView({ tab: key })}
          />
        )
      }
      footer={
        isReadable && (
          <Button
            variant="save"
            label={summary.rowCount > 0 ? `Import ${formatCount(summary.rowCount, 'expense')}` : 'Nothing to import'}
            isDisabled={summary.rowCount === 0 || isImported}
            onPress={importSelectedRows}
          />
        )
      }
    />
  );
}
