// Lists the delivered notifications, which can be tapped, and the scheduled ones.
import dayjs from 'dayjs';
import { useState } from 'react';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import Section from '../../components/common/Section';
import { useDeviceStore } from '../standIns/deviceStore';
import { notifications } from '../standIns/notifications';

const COLLAPSED_ROW_COUNT = 3;

function tapWithColdStart(identifier) {
  notifications.simulator.queueTap(identifier);
  window.location.reload();
}

function getDeliveredRowProps({ identifier, title, isPresented }) {
  return {
    titleTone: isPresented ? undefined : 'muted',
    onPress: () => notifications.simulator.tapNotification(identifier),
    actions: (
      <IconButton
        isOutlined
        icon="power-outline"
        label={`Tap with the app closed: ${title}`}
        onPress={() => tapWithColdStart(identifier)}
      />
    ),
  };
}

function getScheduledRowProps({ fireTimeMs }) {
  return { value: dayjs(fireTimeMs).format('H:mm'), detail: dayjs(fireTimeMs).format('D MMM YYYY') };
}

function NotificationList({ title, entries, getRowProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title={title} detail={String(entries.length)}>
      <Card isList>
        {(isExpanded ? entries : entries.slice(0, COLLAPSED_ROW_COUNT)).map((entry, index) => (
          <ListRow key={index} title={entry.title} subtitle={entry.body} {...getRowProps(entry)} />
        ))}
      </Card>
      {entries.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="secondary"
          isCompact
          label={isExpanded ? 'Show fewer' : `Show all ${entries.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}

export default function NotificationSection() {
  const deliveredEntries = useDeviceStore((state) => state.deliveredNotifications).toReversed();
  const scheduledEntries = useDeviceStore((state) => state.scheduledNotifications);
  return (
    <>
      <NotificationList title="Delivered notifications" entries={deliveredEntries} getRowProps={getDeliveredRowProps} />
      <NotificationList title="Scheduled notifications" entries={scheduledEntries} getRowProps={getScheduledRowProps} />
    </>
  );
}
