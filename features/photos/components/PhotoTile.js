// A square, pressable thumbnail of a photo.
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/common/Badge';
import Icon from '../../../components/common/Icon';
import Touchable from '../../../components/common/Touchable';
import MediaImage from '../../../components/media/MediaImage';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { describePhoto, getStageLabel } from '../services/photoText';

/** @param props.isSelected Makes the tile a checkbox unless it is undefined. Other props go to Touchable. */
export default function PhotoTile({ photo, isSelected, ...props }) {
  const isCheckbox = isSelected !== undefined;
  return (
    <Touchable
      aria-label={describePhoto(photo)}
      {...(isCheckbox && { role: 'checkbox', 'aria-checked': isSelected })}
      {...props}
      style={styles.tile}
    >
      <MediaImage path={photo.thumbnailPath} style={[styles.image, isSelected && styles.selectedImage]} />
      <Badge label={getStageLabel(photo)} tone="navy" style={styles.tag} />
      {photo.isConcealed && (
        <View style={[styles.marker, styles.concealedMarker]}>
          <Icon name="layers-outline" size={SIZES.iconSmall} tone="onNavy" />
        </View>
      )}
      {isCheckbox && (
        <View style={[styles.marker, styles.checkbox, isSelected && styles.checkedCheckbox]}>
          {isSelected && <Icon name="checkmark" size={SIZES.iconSmall} tone="onNavy" />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.control, backgroundColor: COLORS.border },
  image: { flex: 1 },
  selectedImage: { margin: SPACING.sm, borderRadius: RADIUS.control },
  tag: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
  marker: {
    position: 'absolute',
    top: SPACING.xs,
    width: SIZES.iconLarge,
    height: SIZES.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  concealedMarker: { left: SPACING.xs, backgroundColor: COLORS.navy },
  checkbox: { right: SPACING.xs, borderWidth: SPACING.xxs, borderColor: COLORS.surface, backgroundColor: COLORS.scrim },
  checkedCheckbox: { backgroundColor: COLORS.accent },
});
