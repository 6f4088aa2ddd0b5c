// The progress of a document's text extraction, or the reason that only its title can be searched.
import Footnote from '../../../components/common/Footnote';
import ProgressBar from '../../../components/common/ProgressBar';
import { COLORS } from '../../../constants/theme';
import { formatCount, formatNumber } from '../../../utils/numbers';

const STATUS_MESSAGES = {
  Pending: 'Reading the text for search',
  Empty: 'Scanned pages are found by their title only.',
  Locked: 'Found by its title only, until you open it with its password.',
  Failed: 'Its text could not be read, so it is found by its title only.',
};

export default function TextStatus({ row: { textStatus, extractedPageCount, pageCount } }) {
  const message = STATUS_MESSAGES[textStatus];
  if (!message) return null;
  if (textStatus !== 'Pending' || !pageCount) return <Footnote text={message} />;
  return (
    <>
      <Footnote
        icon="time-outline"
        text={`${message}: ${formatNumber(extractedPageCount)} of ${formatCount(pageCount, 'page')}`}
      />
      <ProgressBar segments={[{ value: extractedPageCount, color: COLORS.accent }]} total={pageCount} />
    </>
  );
}
