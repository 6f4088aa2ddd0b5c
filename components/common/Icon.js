// A decorative Ionicons glyph, hidden from screen readers.
import Ionicons from '@expo/vector-icons/Ionicons';
import { SIZES, TEXT_TONES } from '../../constants/theme';

export default function Icon({ name, size = SIZES.icon, tone = 'secondary' }) {
  return <Ionicons aria-hidden name={name} size={size} color={TEXT_TONES[tone]} />;
}
