// A month grid in the app's theme.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { MAX_DATE, MIN_DATE } from '../../constants/limits';
import { COLORS, RADIUS, SIZES, SPACING } from '../../constants/theme';
import useToday from '../../hooks/useToday';
import { addCalendarMonths, formatDate, formatMonth } from '../../utils/dates';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import Touchable from './Touchable';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const CALENDAR_THEME = { calendarBackground: COLORS.transparent, weekVerticalMargin: 0 };

function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_NAMES.map((weekdayName) => (
        <AppText key={weekdayName} variant="caption" tone="muted" align="center" isFlexible>
          {weekdayName}
        </AppText>
      ))}
    </View>
  );
}

function CalendarDay({ date, marking = {}, onPress }) {
  const unselectedTone = marking.isToday ? 'accent' : 'default';
  return (
    <Touchable
      aria-label={[formatDate(date.dateString), marking.description].filter(Boolean).join(', ')}
      onPress={() => onPress(date)}
      style={[styles.day, marking.isToday && styles.today, marking.isSelected && styles.selectedDay]}
    >
      <AppText tone={marking.isSelected ? 'onNavy' : unselectedTone}>{date.day}</AppText>
      {marking.description && <View style={[styles.dot, marking.isSelected && styles.selectedDot]} />}
    </Touchable>
  );
}

/**
 * @param props.descriptionsByDate Marks each date with a dot; screen readers read the description.
 * @param props.onMonthChange Called with a date in the newly shown month.
 */
export default function MonthCalendar({ selectedDate, descriptionsByDate = {}, onSelect, onMonthChange }) {
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(selectedDate ?? today);
  const markedDates = Object.fromEntries(
    [today, selectedDate ?? today, ...Object.keys(descriptionsByDate)].map((date) => [
      date,
      { isToday: date === today, isSelected: date === selectedDate, description: descriptionsByDate[date] },
    ]),
  );

  function renderMonthButton(monthCount, icon, label) {
    const date = addCalendarMonths(visibleDate, monthCount);
    const showMonth = () => {
      setVisibleDate(date);
      onMonthChange?.(date);
    };
    return <IconButton icon={icon} label={label} isDisabled={date < MIN_DATE || date > MAX_DATE} onPress={showMonth} />;
  }

  return (
    <View style={styles.container}>
      <Row isSpread>
        {renderMonthButton(-1, 'chevron-back', 'Previous month')}
        <AppText variant="heading" aria-live="polite">
          {formatMonth(visibleDate)}
        </AppText>
        {renderMonthButton(1, 'chevron-forward', 'Next month')}
      </Row>
      <Calendar
        initialDate={visibleDate}
        markedDates={markedDates}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={(day) => onSelect(day.dateString)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets fit a 320 px screen only by extending into the parent's padding.
  container: { marginHorizontal: -SPACING.md },
  // The height of six weeks keeps the month buttons in place from month to month.
  calendar: { minHeight: 6 * SIZES.touchTarget + SPACING.xl, paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.xs },
  day: {
    alignSelf: 'stretch',
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: COLORS.accentFill },
  selectedDay: { backgroundColor: COLORS.accent },
  dot: {
    position: 'absolute',
    bottom: SPACING.xs,
    width: SPACING.md,
    height: SPACING.xs,
    borderRadius: RADIUS.bar,
    backgroundColor: COLORS.onNavyAccent,
  },
  selectedDot: { backgroundColor: COLORS.onNavy },
});
