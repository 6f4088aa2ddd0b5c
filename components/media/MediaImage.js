// An image from the media directory. A missing or unreadable file shows a placeholder.
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES } from '../../constants/theme';
import useMediaUri from '../../hooks/useMediaUri';
import Icon from '../common/Icon';

/** @param props.path The `path` or `thumbnailPath` of an attachment. Other props go to expo-image. */
export default function MediaImage({ path, label = '', style, ...imageProps }) {
  const uri = useMediaUri(path);
  const [failedPath, setFailedPath] = useState(undefined);

  if (!path || failedPath === path) {
    return (
      <View accessible role="img" aria-label="Missing file" style={[style, styles.placeholder]}>
        <Icon name="image-outline" size={SIZES.iconLarge} tone="muted" />
      </View>
    );
  }
  return (
    <Image
      source={uri && { uri }}
      recyclingKey={path}
      cachePolicy="memory"
      accessibilityLabel={label}
      draggable={false}
      {...imageProps}
      onError={() => setFailedPath(path)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: COLORS.surfaceMuted },
});
