// The preview of a sheet, which is read again whenever the owner corrects how it is understood.
import { useCallback, useEffect, useState } from 'react';
import { useDeps } from '../../../contexts/DepsContext';
import { runLongTask } from '../../../contexts/longTask';
import { previewExpenseSheet } from '../services/expenseImportService';

const READ_TASK = { title: 'Reading the sheet', isCancellable: true };

/**
 * Returns a query like that of useLiveQuery, with the `options` of parseExpenseSheet and updateOptions(changes).
 * If updateOptions rejects, the options and the data stay as they were.
 */
export default function useSheetPreview(houseId, text) {
  const deps = useDeps();
  const [state, setState] = useState({ data: undefined, options: {}, error: null });

  const loadPreview = useCallback(
    (options) =>
      runLongTask(READ_TASK, (task) => previewExpenseSheet(deps, { houseId, text, options }, task)).then((data) =>
        setState({ data, options, error: null }),
      ),
    [deps, houseId, text],
  );
  const reload = useCallback(
    () => loadPreview({}).catch((error) => setState({ data: undefined, options: {}, error })),
    [loadPreview],
  );

  useEffect(() => {
    reload();
  }, [reload]);

  return {
    ...state,
    isLoading: !state.data && !state.error,
    reload,
    updateOptions: (changes) => loadPreview({ ...state.options, ...changes }),
  };
}
