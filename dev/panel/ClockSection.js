// Moves the simulated clock. Each move happens while the app is in the background.
import dayjs from 'dayjs';
import Button from '../../components/common/Button';
import Row from '../../components/common/Row';
import Section from '../../components/common/Section';
import { backgroundApp, useDeviceStore } from '../standIns/deviceStore';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export default function ClockSection() {
  const clockOffsetMs = useDeviceStore((state) => state.clockOffsetMs);
  const durationsMs = { '2 min': 2 * MINUTE_MS, '1 day': DAY_MS, '7 days': 7 * DAY_MS, Reset: -clockOffsetMs };
  return (
    <Section title="Background the app for" detail={dayjs().add(clockOffsetMs, 'ms').format('D MMM YYYY, HH:mm')}>
      <Row isEqualWidth>
        {Object.entries(durationsMs).map(([label, durationMs]) => (
          <Button key={label} variant="secondary" isCompact label={label} onPress={() => backgroundApp(durationMs)} />
        ))}
      </Row>
    </Section>
  );
}
