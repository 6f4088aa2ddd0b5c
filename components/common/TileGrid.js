// A grid of icon tiles that open the sections of a house.
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MIN_FOUR_COLUMN_WIDTH = 360;

/**
 * @param props.tiles A list of `{ icon, label, accessibleName, onPress }`.
 * @param props.isAccent Styles the tiles as one row of quick actions.
 */
export default function TileGrid({ tiles, isAccent }) {
  const { width, fontScale } = useWindowDimensions();
  const gridColumnCount = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
  const cellWidth = `${Math.floor(10_000 / (isAccent ? tiles.length : gridColumnCount)) / 100}%`;
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <View key={tile.label} style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            aria-label={tile.accessibleName}
            onPress={tile.onPress}
            style={[styles.tile, isAccent && styles.accentTile]}
          >
            <Icon
              name={tile.icon}
              size={isAccent ? SIZES.icon : SIZES.iconLarge}
              tone={isAccent ? 'accent' : 'secondary'}
            />
            <AppText variant={isAccent ? 'tag' : 'caption'} tone={isAccent ? 'accent' : 'default'} align="center">
              {tile.label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: SIZES.border,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  accentTile: { borderRadius: RADIUS.control, borderColor: COLORS.accentBorder, backgroundColor: COLORS.accentFill },
});
