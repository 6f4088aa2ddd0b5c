// Invisible pdf.js pages for work that shows nothing, such as counting pages and extracting text.
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { SIZES } from '../../constants/theme';
import InertView from '../common/InertView';
import PdfFrame from './PdfFrame';

const useTaskStore = create(() => ({ tasks: [] }));

let taskCount = 0;

/** Runs work(session) with a pdf.js page of its own, which exists only until work settles. */
export async function runPdfTask(work) {
  taskCount += 1;
  const id = taskCount;
  const session = await new Promise((onSession) => {
    useTaskStore.setState(({ tasks }) => ({ tasks: [...tasks, { id, onSession }] }));
  });
  try {
    return await work(session);
  } finally {
    useTaskStore.setState(({ tasks }) => ({ tasks: tasks.filter((task) => task.id !== id) }));
  }
}

export default function PdfTaskHost() {
  return useTaskStore((state) => state.tasks).map(({ id, onSession }) => (
    <View key={id} style={styles.invisible}>
      <InertView isInert>
        <PdfFrame onSession={onSession} />
      </InertView>
    </View>
  ));
}

const styles = StyleSheet.create({
  // With `display: none` the native WebView would not be mounted.
  invisible: { position: 'absolute', width: SIZES.border, height: SIZES.border, opacity: 0, overflow: 'hidden' },
});
