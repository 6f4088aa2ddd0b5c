// The Plinthbook mark: a house on a book.
import Svg, { Path, Rect } from 'react-native-svg';
import { COLORS, SIZES } from '../../constants/theme';

export default function Logo({ size = SIZES.logo }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width="96" height="96" rx="20" fill={COLORS.navy} />
      <Path
        d="M48 17 73 38h-7v20H54V44H42v14H30V38h-7Z"
        fill={COLORS.onNavy}
        stroke={COLORS.onNavy}
        strokeWidth="2"
        strokeLinejoin="round"
      />
      <Path d="M27 58h50a2 2 0 0 1 0 4h-2v12h2a2 2 0 0 1 0 4H27a10 10 0 0 1 0-20Z" fill={COLORS.accent} />
      <Path d="M28 62h47v12H28a6 6 0 0 1 0-12Z" fill={COLORS.onNavy} />
      <Path d="M30 66h45M30 70h45" stroke={COLORS.onNavyMuted} strokeWidth="1.2" />
      <Path d="M58 69.4h8V85l-4-3-4 3Z" fill={COLORS.warning} />
    </Svg>
  );
}
