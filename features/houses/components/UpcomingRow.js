// An upcoming item, with how soon it is due and its main action.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Badge from '../../../components/common/Badge';
import Button from '../../../components/common/Button';
import ListRow from '../../../components/common/ListRow';
import { pickOption } from '../../../components/overlays/dialogs';
import { SIZES, SPACING } from '../../../constants/theme';
import useIsNarrow from '../../../hooks/useIsNarrow';
import useToday from '../../../hooks/useToday';
import { countDaysBetween, formatDate, formatDaySpan } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';

const URGENT_DAY_COUNT = 7;

/** Returns the props of the Badge for an item that is due on date, which is null for an undated balance. */
export function getDueBadge(date, today, pastLabel = 'Overdue') {
  if (date === null) return { label: 'No date', tone: 'neutral' };
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) return { label: pastLabel, tone: 'danger' };
  return {
    label: dayCount === 0 ? 'Today' : formatDaySpan(dayCount),
    tone: dayCount <= URGENT_DAY_COUNT ? 'warning' : 'neutral',
  };
}

export function getUpcomingKey({ kind, id, date }) {
  return `${kind}:${id}:${date}`;
}

/**
 * @param props.dateLabel Precedes the date; pastLabel is the badge once the date has passed.
 * @param props.action `{ label, onPress }` of the button. The default opens item.route.
 * @param props.menu A list of `{ label, icon, onPress }` that a press on the row offers; an entry without onPress opens
 *   item.route, and falsy entries are skipped. Without menu, the row opens item.route.
 */
export default function UpcomingRow({ item, dateLabel = 'Due', pastLabel, detail, action = { label: 'View' }, menu }) {
  const navigation = useNavigation();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const openRecord = () => navigation.navigate(item.route.name, item.route.params);

  async function openMenu() {
    const options = menu
      .filter(Boolean)
      .map(({ onPress = openRecord, ...option }) => ({ ...option, key: { onPress } }));
    const choice = await pickOption({ title: item.title, options });
    await choice?.onPress();
  }

  return (
    <ListRow
      icon={!isNarrow && item.icon}
      title={joinDetails(item.title, item.amountPaise && formatRupees(item.amountPaise))}
      titleLineCount={0}
      subtitleAccessory={<Badge {...getDueBadge(item.date, today, pastLabel)} />}
      subtitle={joinDetails(item.date && `${dateLabel} ${formatDate(item.date)}`, detail)}
      onPress={menu ? openMenu : openRecord}
      actions={
        <Button
          variant="secondary"
          isCompact
          label={action.label}
          aria-label={`${action.label}: ${item.title}`}
          onPress={action.onPress ?? openRecord}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: SIZES.touchTarget + SPACING.md, paddingHorizontal: SPACING.sm },
});
