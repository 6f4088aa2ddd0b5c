// The gesture and transform of a zoomable viewport.
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Returns `{ gesture, zoomStyle, onLayout }`. onLayout belongs on the viewport, and zoomStyle on its content. */
export default function useZoomGesture({ onSwipe } = {}) {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const applyTransform = (scale, x, y) => {
    'worklet';
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  };

  // Scales by factor and keeps the content under the viewport point (focalX, focalY) in place.
  const zoomAround = (factor, focalX, focalY) => {
    'worklet';
    const { scale, x, y } = transform.get();
    const nextScale = clamp(scale * factor, 1, MAX_SCALE);
    const offsetX = focalX - size.get().width / 2;
    const offsetY = focalY - size.get().height / 2;
    applyTransform(
      nextScale,
      offsetX - ((offsetX - x) * nextScale) / scale,
      offsetY - ((offsetY - y) * nextScale) / scale,
    );
  };

  const pinch = Gesture.Pinch().onChange((event) => zoomAround(event.scaleChange, event.focalX, event.focalY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart((event) => zoomAround(transform.get().scale > 1 ? 0 : DOUBLE_TAP_SCALE, event.x, event.y));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      const { scale, x, y } = transform.get();
      applyTransform(scale, x + event.changeX, y + event.changeY);
    })
    .onEnd((event, isSuccessful) => {
      const isSwipe = isSuccessful && transform.get().scale === 1 && Math.abs(event.translationX) >= MIN_SWIPE_DISTANCE;
      if (isSwipe && onSwipe) scheduleOnRN(onSwipe, -Math.sign(event.translationX));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    onLayout: ({ nativeEvent: { layout } }) => size.set({ width: layout.width, height: layout.height }),
  };
}
