// Says that a backup lacks files which were already missing when it was made.
import Notice from '../../../components/common/Notice';
import { formatCount } from '../../../utils/numbers';

export default function MissingFilesNotice({ manifest }) {
  if (manifest.missingAttachmentCount === 0) return null;
  const countText = formatCount(manifest.missingAttachmentCount, 'picture or file was', 'pictures or files were');
  return <Notice tone="warning" message={`${countText} already missing when this backup was made.`} />;
}
