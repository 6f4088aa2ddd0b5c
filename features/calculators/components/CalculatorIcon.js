// The icon of a calculator. Ionicons has no wall or stairs, so those are drawn here.
import Svg, { Path } from 'react-native-svg';
import Icon from '../../../components/common/Icon';
import { COLORS, SIZES } from '../../../constants/theme';

const ICON_PATHS = {
  Bricks: 'M2.5 5h19v14h-19zM2.5 9.7h19M2.5 14.3h19M9 5v4.7M15 5v4.7M12 9.7v4.6M9 14.3V19M15 14.3V19',
  CompoundWall: 'M3.5 20V6h3.5v14M17 20V6h3.5v14M2.5 6h5.5M16 6h5.5M7 11h10M7 15.5h10M2 20h20',
  Staircase: 'M3 20v-5h6v-5h6V5h6v15z',
};

export default function CalculatorIcon({ calculator }) {
  const path = ICON_PATHS[calculator.key];
  if (!path) return <Icon name={calculator.icon} size={SIZES.iconLarge} tone="accent" />;
  return (
    <Svg aria-hidden width={SIZES.iconLarge} height={SIZES.iconLarge} viewBox="0 0 24 24">
      <Path
        d={path}
        fill="none"
        stroke={COLORS.accent}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
