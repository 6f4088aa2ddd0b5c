// Controls of the simulated phone.
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import ClockSection from './ClockSection';
import DemoDataSection from './DemoDataSection';
import EventSection from './EventSection';
import FailureSection from './FailureSection';
import LockSection from './LockSection';
import NotificationSection from './NotificationSection';

export default function DevPanel() {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content} role="complementary" aria-label="Dev panel">
      <DemoDataSection />
      <ClockSection />
      <LockSection />
      <FailureSection />
      <NotificationSection />
      <EventSection />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 340 },
  content: { gap: SPACING.lg },
});
