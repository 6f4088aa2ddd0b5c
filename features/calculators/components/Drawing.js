// An SVG that fills the available width, and its text.
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { COLORS, TEXT_VARIANTS } from '../../../constants/theme';

export const DRAWING_WIDTH = 300;

/** @param props.height In the units of DRAWING_WIDTH. label describes the drawing to a screen reader. */
export default function Drawing({ label, height, children }) {
  return (
    <View accessible role="img" aria-label={label} style={{ aspectRatio: DRAWING_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

export function DrawingText(props) {
  const { fontFamily, fontSize } = TEXT_VARIANTS.caption;
  return <Text fontFamily={fontFamily} fontSize={fontSize} fill={COLORS.textMuted} textAnchor="middle" {...props} />;
}
