// The gesture and transform of a zoomable viewport.
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
// A pinch that ends below this scale returns to 1, because the image looks unzoomed but would not swipe.
const MIN_ZOOMED_SCALE = 1.1;
const MIN_SWIPE_DISTANCE = 60;
const TIMING = { duration: 200 };

/** Returns the largest `{ width, height }` with aspectRatio that fits in bounds. */
function fitAspectRatio(aspectRatio, bounds) {
  'worklet';
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/**
 * Returns `{ gesture, zoomStyle, onLayout }`. onLayout belongs on the viewport, and zoomStyle on its content.
 * @param options.aspectRatio That of an image centred in the viewport. Panning then stops at the image's edges.
 */
export default function useZoomGesture({ aspectRatio, onSwipe } = {}) {
  const viewportSize = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const swipeOffset = useSharedValue(0);

  const applyTransform = (nextScale, x, y, isAnimated) => {
    'worklet';
    const viewport = viewportSize.get();
    const content = aspectRatio ? fitAspectRatio(aspectRatio, viewport) : viewport;
    const maxX = Math.max(0, content.width * nextScale - viewport.width) / 2;
    const maxY = Math.max(0, content.height * nextScale - viewport.height) / 2;
    const setValue = (sharedValue, value) => sharedValue.set(isAnimated ? withTiming(value, TIMING) : value);
    setValue(scale, nextScale);
    setValue(translateX, clamp(x, -maxX, maxX));
    setValue(translateY, clamp(y, -maxY, maxY));
  };

  // Keeps the content under the viewport point (focalX, focalY) stationary.
  const zoomAround = (targetScale, focalX, focalY, isAnimated) => {
    'worklet';
    const nextScale = clamp(targetScale, 1, MAX_SCALE);
    const factor = nextScale / scale.get();
    const offsetX = focalX - viewportSize.get().width / 2;
    const offsetY = focalY - viewportSize.get().height / 2;
    const x = offsetX - (offsetX - translateX.get()) * factor;
    const y = offsetY - (offsetY - translateY.get()) * factor;
    applyTransform(nextScale, x, y, isAnimated);
  };

  const pinch = Gesture.Pinch()
    .onChange((event) => zoomAround(scale.get() * event.scaleChange, event.focalX, event.focalY, false))
    .onEnd(() => {
      if (scale.get() < MIN_ZOOMED_SCALE) applyTransform(1, 0, 0, true);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart((event) => zoomAround(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, event.x, event.y, true));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange((event) => {
      if (scale.get() > 1) {
        applyTransform(scale.get(), translateX.get() + event.changeX, translateY.get() + event.changeY, false);
      } else if (onSwipe) {
        swipeOffset.set(event.translationX);
      }
    })
    .onEnd((event, isSuccessful) => {
      const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(event.translationY));
      if (isSuccessful && onSwipe && scale.get() === 1 && Math.abs(event.translationX) >= minDistance) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
      swipeOffset.set(withTiming(0, TIMING));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() + swipeOffset.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    onLayout: ({ nativeEvent: { layout } }) => viewportSize.set({ width: layout.width, height: layout.height }),
  };
}
