// The progress dialog of runLongTask. It appears only if the task lasts longer than SHOW_DELAY_MS.
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { useLongTaskStore } from '../../contexts/longTask';
import { formatNumber } from '../../utils/numbers';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ProgressBar from '../common/ProgressBar';
import OverlayFrame from './OverlayFrame';

const SHOW_DELAY_MS = 250;

export default function LongTaskIndicator({ task }) {
  const progress = useLongTaskStore((state) => state.progress);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}>
      <OverlayFrame title={task.title}>
        {progress ? (
          <>
            <ProgressBar
              segments={[{ value: progress.completedCount, color: COLORS.accent }]}
              total={progress.totalCount}
            />
            <AppText variant="small" tone="secondary" isNumeric>
              {progress.label ??
                `${formatNumber(progress.completedCount)} of ${formatNumber(progress.totalCount)} done`}
            </AppText>
          </>
        ) : (
          <ActivityIndicator aria-label="Working" color={COLORS.accent} />
        )}
        {task.cancel && <Button variant="secondary" label="Cancel" onPress={task.cancel} />}
      </OverlayFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
