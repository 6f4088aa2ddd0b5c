// Vertical bars. When they do not fit, the chart scrolls sideways and starts at the last bar.
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';

const MIN_COLUMN_WIDTH = SIZES.touchTarget + SPACING.xxs;

/** @param props.bars A list of `{ key, label, value, valueLabel, description, isHighlighted }`. */
export default function BarChart({ label, bars }) {
  const scrollRef = useRef(null);
  const [chartWidth, setChartWidth] = useState(MIN_COLUMN_WIDTH);
  // Only whole columns are visible, because a clipped valueLabel reads as another amount.
  const columnWidth = chartWidth / Math.floor(chartWidth / MIN_COLUMN_WIDTH);
  const maxValue = Math.max(0, ...bars.map((bar) => bar.value)) || 1;
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="group"
      aria-label={label}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      snapToInterval={columnWidth}
      onLayout={({ nativeEvent }) => setChartWidth(Math.max(MIN_COLUMN_WIDTH, nativeEvent.layout.width))}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {bars.map((bar) => {
        const textProps = bar.isHighlighted ? { variant: 'tag' } : { variant: 'caption', tone: 'muted' };
        return (
          <View
            key={bar.key}
            accessible
            role="img"
            aria-label={bar.description}
            style={[styles.column, { minWidth: columnWidth }]}
          >
            <AppText {...textProps} align="center">
              {bar.valueLabel}
            </AppText>
            <View
              style={[
                styles.bar,
                bar.isHighlighted && styles.highlightedBar,
                { height: (SIZES.chart * Math.max(0, bar.value)) / maxValue },
              ]}
            />
            <AppText {...textProps} align="center" style={styles.axisLabel}>
              {bar.label}
            </AppText>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'flex-end' },
  column: { flexGrow: 1 },
  bar: {
    alignSelf: 'center',
    width: SPACING.xxl,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: COLORS.accentBorder,
  },
  highlightedBar: { backgroundColor: COLORS.accent },
  axisLabel: { paddingTop: SPACING.xs, borderTopWidth: SIZES.border, borderColor: COLORS.border },
});
