// A word of the sheet and the category or payment mode that it is read as.
import ListRow from '../../../components/common/ListRow';
import { pickOption } from '../../../components/overlays/dialogs';
import { findOption } from '../../../utils/collections';
import { formatCount } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { quoteCell } from '../services/sheetError';
import MappingLabel from './MappingLabel';

/** @param props.match A member of the `categoryMatches` or `modeMatches` of parseExpenseSheet. */
export default function WordMatchRow({ match, options, onChange }) {
  const title = match.word === '' ? 'Not given' : quoteCell(match.word);

  async function pickKey() {
    const key = await pickOption({ title, options, selectedKey: match.key });
    if (key !== undefined) await onChange(key);
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(formatCount(match.rowCount, 'row'), match.isUnknown && match.word && 'No match')}
      trailing={<MappingLabel label={findOption(options, match.key).label} isDefault={match.isUnknown} />}
      onPress={pickKey}
    />
  );
}
