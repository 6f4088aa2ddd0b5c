// Lays children out horizontally.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/**
 * @param props.gap A key of SPACING.
 * @param props.isEqualWidth Gives each child the same width and aligns them at the top.
 * @param props.isSpread Puts the free space between the children.
 */
export default function Row({ gap = 'sm', isEqualWidth, isSpread, isWrapping, style, children, ...props }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: SPACING[gap] },
        isEqualWidth && styles.top,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        style,
      ]}
    >
      {isEqualWidth ? Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  cell: { flex: 1 },
});
