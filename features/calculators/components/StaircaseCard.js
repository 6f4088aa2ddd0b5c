// The section of a staircase, to scale, with its height and length.
import { Line, Path, Polygon } from 'react-native-svg';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import { COLORS, SPACING } from '../../../constants/theme';
import { getUnitSystem } from '../services/calculatorValues';
import { buildFlightOutlines } from '../services/staircaseSection';
import { LENGTH_UNITS } from '../services/units';
import Drawing, { DRAWING_WIDTH, DrawingText } from './Drawing';

const MAX_SECTION_WIDTH = 224;
const MAX_SECTION_HEIGHT = 200;
const FLIGHT_FILLS = [COLORS.accentBorder, COLORS.accentFill];

export default function StaircaseCard({ inputs, outputs, units }) {
  const formatLength = LENGTH_UNITS[getUnitSystem(units)].describe;
  const heightText = formatLength(inputs.floorHeightM);
  const lengthText = formatLength(outputs.totalLengthM);
  const scale = Math.min(MAX_SECTION_WIDTH / outputs.totalLengthM, MAX_SECTION_HEIGHT / inputs.floorHeightM);
  const left = SPACING.xs + (MAX_SECTION_WIDTH - outputs.totalLengthM * scale) / 2;
  const right = left + outputs.totalLengthM * scale;
  const top = SPACING.xs;
  const bottom = top + inputs.floorHeightM * scale;
  const heightLineX = right + SPACING.md;
  const lengthLineY = bottom + SPACING.md;
  const tickPath = `m0 ${-SPACING.xs}v${SPACING.sm}m0 ${-SPACING.xs}`;

  const flights = buildFlightOutlines(inputs, outputs).map((points, index) => (
    <Polygon
      key={index}
      points={points.map(([x, y]) => `${left + x * scale},${bottom - y * scale}`).join(' ')}
      fill={FLIGHT_FILLS[index]}
      stroke={COLORS.accent}
      strokeLinejoin="round"
    />
  ));

  return (
    <Card>
      <AppText variant="strong">From the side, to scale</AppText>
      <Drawing
        label={`${outputs.riserCount} risers climb ${heightText} in a length of ${lengthText}`}
        height={bottom + SPACING.xxl}
      >
        <Line
          x1={0}
          x2={DRAWING_WIDTH}
          y1={top}
          y2={top}
          stroke={COLORS.inputBorder}
          strokeDasharray={[SPACING.xs, SPACING.xs]}
        />
        <Line x1={0} x2={DRAWING_WIDTH} y1={bottom} y2={bottom} stroke={COLORS.inputBorder} />
        {flights.reverse()}
        <Path
          d={`M${heightLineX} ${top}V${bottom}M${left} ${lengthLineY}${tickPath}H${right}${tickPath}`}
          fill="none"
          stroke={COLORS.textMuted}
        />
        <DrawingText x={heightLineX + SPACING.sm} y={(top + bottom) / 2 + SPACING.xs} textAnchor="start">
          {heightText}
        </DrawingText>
        <DrawingText x={(left + right) / 2} y={lengthLineY + SPACING.lg}>
          {lengthText}
        </DrawingText>
      </Drawing>
    </Card>
  );
}
