// What RecordForm offers its fields. Outside a RecordForm, fields need only react-hook-form's FormProvider.
import { createContext, useContext } from 'react';

export const RecordFormContext = createContext({ isReadOnly: false });

/** Returns `{ isReadOnly, flushDraft, fieldViews }`. */
export function useRecordForm() {
  return useContext(RecordFormContext);
}
