// What RecordForm offers its fields. Outside a RecordForm, fields need only react-hook-form's FormProvider.
import { createContext, useContext } from 'react';

export const RecordFormContext = createContext({ isReadOnly: false });

/**
 * Returns `{ isReadOnly, flushDraft, registerPendingInput, fieldViews }`.
 * registerPendingInput(finishInput) declares input that is not in the values yet, such as a running recording, and
 * returns the function that unregisters it. Before it saves, deletes or closes, the form awaits finishInput(), which
 * resolves to true once the input is in the values, or to false after it has reported a failure.
 */
export function useRecordForm() {
  return useContext(RecordFormContext);
}
