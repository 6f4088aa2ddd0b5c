// The divider of the comparison. It follows a drag on the UI thread, a screen reader's adjust gesture and arrow keys.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import Icon from '../../../components/common/Icon';
import { buildSliderProps } from '../../../components/common/sliderProps';
import { COLORS, RADIUS, SIZES, SPACING } from '../../../constants/theme';

export const INITIAL_PERCENT = 50;

const STEP_PERCENT = 10;
const HANDLE_WIDTH = SIZES.touchTarget;
const DIVIDER_WIDTH = SPACING.xxs;

/** @param props.percent A shared value: the divider's distance from the left edge, as a percentage of frameWidth. */
export default function SliderHandle({ percent, frameWidth }) {
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_PERCENT);
  const dragOriginX = useSharedValue(0);

  // translationX omits the movement before activation, so the drag is measured in window coordinates.
  const pan = Gesture.Pan()
    .minDistance(1)
    .onBegin((event) => dragOriginX.set(event.absoluteX - (percent.get() * frameWidth) / 100))
    .onUpdate((event) => percent.set(clamp(((event.absoluteX - dragOriginX.get()) * 100) / frameWidth, 0, 100)))
    .onFinalize(() => scheduleOnRN(setAnnouncedPercent, Math.round(percent.get())));

  function moveByStep(direction) {
    const nextPercent = clamp(announcedPercent + direction * STEP_PERCENT, 0, 100);
    percent.set(nextPercent);
    setAnnouncedPercent(nextPercent);
  }

  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (percent.get() * frameWidth) / 100 }] }));
  const handleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clamp((percent.get() * frameWidth) / 100 - HANDLE_WIDTH / 2, 0, frameWidth - HANDLE_WIDTH) },
    ],
  }));

  return (
    <>
      <Animated.View style={[styles.divider, dividerStyle]} />
      <GestureDetector gesture={pan}>
        <Animated.View
          {...buildSliderProps({
            label: 'Comparison slider',
            value: announcedPercent,
            maxValue: 100,
            valueText: `${announcedPercent}% of the left photo`,
            onStep: moveByStep,
          })}
          style={[styles.handle, handleStyle]}
        >
          <View style={styles.thumb}>
            <Icon name="chevron-back" size={SIZES.iconSmall} tone="default" />
            <Icon name="chevron-forward" size={SIZES.iconSmall} tone="default" />
          </View>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DIVIDER_WIDTH / 2,
    width: DIVIDER_WIDTH,
    backgroundColor: COLORS.surface,
  },
  handle: { position: 'absolute', top: 0, bottom: 0, left: 0, width: HANDLE_WIDTH, justifyContent: 'center' },
  thumb: {
    height: HANDLE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: SIZES.border,
    borderColor: COLORS.inputBorder,
    backgroundColor: COLORS.surface,
  },
});
