// Pinch, double-tap and pan zoom for its children. The gestures run on the UI thread.
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import useZoomGesture from './useZoomGesture';

/**
 * @param props.aspectRatio As for useZoomGesture.
 * @param props.onSwipe Called with 1 or -1 for a swipe to the next or previous item while not zoomed.
 */
export default function ZoomableView({ aspectRatio, onSwipe, children }) {
  const { gesture, zoomStyle, onLayout } = useZoomGesture({ aspectRatio, onSwipe });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={[styles.viewport, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
