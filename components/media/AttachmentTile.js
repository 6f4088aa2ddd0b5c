// A pressable thumbnail of an image or PDF attachment.
import { StyleSheet } from 'react-native';
import { COLORS, RADIUS, SIZES } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import MediaImage from './MediaImage';

export default function AttachmentTile({ attachment, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {attachment.thumbnailPath ? (
        <MediaImage path={attachment.thumbnailPath} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon name="document-text-outline" />
          <AppText variant="tag" tone="secondary">
            PDF
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.thumbnail,
    height: SIZES.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.border,
  },
});
