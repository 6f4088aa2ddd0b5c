// Two stacked photos with one zoom. The left photo is clipped at the slider's position.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Badge from '../../../components/common/Badge';
import MediaImage from '../../../components/media/MediaImage';
import useZoomGesture from '../../../components/media/useZoomGesture';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';
import { describePhoto, getStageLabel } from '../services/photoText';
import SliderHandle, { INITIAL_PERCENT } from './SliderHandle';

function ComparisonFrame({ photos: [leftPhoto, rightPhoto], contentFit, width, height }) {
  const { gesture, zoomStyle, onLayout } = useZoomGesture();
  const percent = useSharedValue(INITIAL_PERCENT);
  // Two opposite translations move the clipping edge and keep the photo still, without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (percent.get() / 100 - 1) * width }] }));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - percent.get() / 100) * width }] }));

  const renderPhoto = (photo, tagStyle) => (
    <>
      <Animated.View style={[styles.fill, zoomStyle]}>
        <MediaImage
          path={photo.path}
          label={describePhoto(photo)}
          contentFit={contentFit}
          allowDownscaling={false}
          style={styles.fill}
        />
      </Animated.View>
      <Badge label={getStageLabel(photo)} tone="navy" style={tagStyle} />
    </>
  );

  return (
    <View style={[styles.frame, { width, height }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={onLayout} style={styles.fill}>
          {renderPhoto(rightPhoto, styles.rightTag)}
          <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
            <Animated.View style={[styles.fill, contentStyle]}>{renderPhoto(leftPhoto, styles.leftTag)}</Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <SliderHandle percent={percent} frameWidth={width} />
    </View>
  );
}

/**
 * The frame takes the full width. Where the height allows, it has the geometric mean of the photos' aspect ratios, so
 * that `cover` crops both by the same fraction.
 * @param props.photos The left and the right photo.
 * @param props.contentFit `cover` or `contain`.
 */
export default function ComparisonSlider({ photos, contentFit }) {
  const [bounds, setBounds] = useState(null);
  const aspectRatio = Math.sqrt(photos.reduce((product, photo) => (product * photo.width) / photo.height, 1));
  return (
    <View onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)} style={styles.container}>
      {bounds?.width > 0 && (
        <ComparisonFrame
          photos={photos}
          contentFit={contentFit}
          width={bounds.width}
          height={Math.min(bounds.height, bounds.width / aspectRatio)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: SIZES.chart, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: COLORS.navyTrack },
  fill: { flex: 1 },
  clip: { overflow: 'hidden', backgroundColor: COLORS.navyTrack },
  leftTag: { position: 'absolute', top: SPACING.md, left: SPACING.md },
  rightTag: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
