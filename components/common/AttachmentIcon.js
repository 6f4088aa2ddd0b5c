// Marks a list row whose record has attachments.
import { SIZES } from '../../constants/theme';
import Icon from './Icon';

export default function AttachmentIcon() {
  return <Icon name="attach-outline" size={SIZES.iconSmall} tone="muted" />;
}
