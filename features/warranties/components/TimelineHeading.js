// A heading on the warranty timeline, with its dot on the line that timelineStyles.item draws.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Row from '../../../components/common/Row';
import { COLORS, SIZES, SPACING } from '../../../constants/theme';

const DOT_SIZE = SIZES.bar + SPACING.xxs;
const LINE_WIDTH = SPACING.xxs;
const INDENT = SPACING.lg;

/** @param props.hasRule Draws a line from the label to the right edge. */
export default function TimelineHeading({ label, tone, color, hasRule }) {
  return (
    <Row style={[styles.heading, hasRule && styles.ruledHeading]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText role="heading" aria-level={2} variant="strong" tone={tone}>
        {label}
      </AppText>
      {hasRule && <View style={[styles.rule, { backgroundColor: color }]} />}
    </Row>
  );
}

export const timelineStyles = StyleSheet.create({
  item: { marginLeft: SPACING.xs, paddingLeft: INDENT, borderLeftWidth: LINE_WIDTH, borderColor: COLORS.border },
});

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.sm },
  ruledHeading: { marginBottom: SPACING.lg },
  dot: {
    position: 'absolute',
    left: -INDENT - (LINE_WIDTH + DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
  },
  rule: { flex: 1, height: SIZES.border },
});
