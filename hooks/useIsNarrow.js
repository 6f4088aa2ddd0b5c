// Whether the screen, at the owner's text size, is too narrow for decorative icons beside text.
import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

export default function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
