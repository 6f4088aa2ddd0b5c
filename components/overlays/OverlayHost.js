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

  return (
    <View style={styles.fill}>
      <InertView isInert={overlays.length > 0 || task !== null}>{children}</InertView>
      {task && overlays.length === 0 && <LongTaskIndicator task={task} />}
      {overlays.map(({ id, Component, props, onClose }, index) => (
        <View key={id} style={[StyleSheet.absoluteFill, index < overlays.length - 1 && styles.hidden]}>
          <Component {...props} onClose={onClose} />
        </View>
      ))}
      <Toast />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
