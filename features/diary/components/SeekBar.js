// A waveform that seeks on a tap, a drag, a screen reader's adjust gesture and arrow keys.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACING } from '../../../constants/theme';
import { formatDuration } from '../services/diaryText';
import Waveform from './Waveform';

const STEP_SEC = 5;
const STEP_DIRECTIONS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export default function SeekBar({ label, waveform, positionSec, durationSec, onSeek }) {
  const [width, setWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState(null);
  const seekToTouch = ({ x }, isCompleted) => isCompleted && onSeek((x / width) * durationSec);
  const seekByStep = (actionName) =>
    STEP_DIRECTIONS[actionName] && onSeek(positionSec + STEP_DIRECTIONS[actionName] * STEP_SEC);

  const tap = Gesture.Tap().runOnJS(true).onEnd(seekToTouch);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SPACING.sm, SPACING.sm])
    .onUpdate(({ x }) => setDraggedFraction(x / width))
    .onEnd(seekToTouch)
    .onFinalize(() => setDraggedFraction(null));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => seekByStep(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => seekByStep(nativeEvent.key)}
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
        tabIndex={0}
        style={styles.track}
      >
        <Waveform waveform={waveform} filledFraction={draggedFraction ?? positionSec / durationSec} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
});
