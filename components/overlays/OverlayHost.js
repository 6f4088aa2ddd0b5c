// Draws dialogs, sheets, the progress indicator and the toast above its children.
// They are ordinary views and not native modals, so that the lock screen covers them.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeps } from '../../contexts/DepsContext';
import { useLongTaskStore } from '../../contexts/longTask';
import { errorEmitter, useOverlayStore } from '../../contexts/overlays';
import InertView from '../common/InertView';
import { showErrorDialog } from './dialogs';
import LongTaskIndicator from './LongTaskIndicator';
import Toast from './Toast';

export default function OverlayHost({ children }) {
  const deps = useDeps();
  const overlays = useOverlayStore((state) => state.overlays);
  const task = useLongTaskStore((state) => state.task);

  useEffect(() => errorEmitter.subscribe((error) => showErrorDialog(deps, error)), [deps]);

  // The screen timeout sends the app to the background, which suspends the task.
  const hasTask = task !== null;
  useEffect(() => {
    deps.keepAwake.setEnabled(hasTask).catch((error) => console.warn('keepAwake.setEnabled failed', error));
  }, [deps.keepAwake, hasTask]);

  return (
    <View style={styles.fill}>
      <InertView isInert={overlays.length > 0 || task !== null}>{children}</InertView>
      {task && overlays.length === 0 && <LongTaskIndicator task={task} />}
      {overlays.map(({ id, Component, props, onClose }, index) => (
        <View
          key={id}
          collapsable={false}
          style={[StyleSheet.absoluteFill, index < overlays.length - 1 && styles.hidden]}
        >
          <InertView isInert={index < overlays.length - 1}>
            <Component {...props} onClose={onClose} />
          </InertView>
        </View>
      ))}
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // With `display: none`, iOS would destroy the WebView of a covered PDF viewer.
  hidden: { opacity: 0 },
});
