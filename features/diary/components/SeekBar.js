// A waveform that seeks on a tap, a drag, a screen reader's adjust gesture and arrow keys.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { buildSliderProps } from '../../../components/common/sliderProps';
import { SPACING } from '../../../constants/theme';
import { formatDuration } from '../services/diaryText';
import Waveform from './Waveform';

const STEP_SEC = 5;

export default function SeekBar({ label, waveform, positionSec, durationSec, onSeek }) {
  const [width, setWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState(null);
  const seekToTouch = ({ x }, isCompleted) => isCompleted && onSeek((x / width) * durationSec);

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
        {...buildSliderProps({
          label,
          value: Math.floor(positionSec),
          maxValue: durationSec,
          valueText: `${formatDuration(positionSec)} of ${formatDuration(durationSec)}`,
          onStep: (direction) => onSeek(positionSec + direction * STEP_SEC),
        })}
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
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
