// A column of the sheet and the field that it is read as.
import ListRow from '../../../components/common/ListRow';
import { pickOption } from '../../../components/overlays/dialogs';
import { findOption } from '../../../utils/collections';
import { SHEET_FIELDS } from '../constants';
import { quoteCell } from '../services/sheetError';
import MappingLabel from './MappingLabel';

export default function ColumnRow({ column, onChange }) {
  const title = column.title || `Column ${column.index + 1}`;

  async function pickField() {
    const field = await pickOption({
      title: `${quoteCell(title)} holds`,
      options: SHEET_FIELDS,
      selectedKey: column.field,
    });
    if (field !== undefined) await onChange(field);
  }

  return (
    <ListRow
      title={title}
      subtitle={column.example}
      trailing={<MappingLabel label={findOption(SHEET_FIELDS, column.field).label} isDefault={column.field === null} />}
      onPress={pickField}
    />
  );
}
