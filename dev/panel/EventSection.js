// Lists the links that the app opened and the files that it shared, newest first.
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import Section from '../../components/common/Section';
import { useDeviceStore } from '../standIns/deviceStore';

export default function EventSection() {
  const events = useDeviceStore((state) => state.events).filter((event) => event.type !== 'haptic');
  return (
    <Section title="Opened links and shared files" detail={String(events.length)}>
      <Card isList>
        {events.reverse().map((event, index) => (
          <ListRow key={index} title={event.detail} subtitle={event.type} />
        ))}
      </Card>
    </Section>
  );
}
