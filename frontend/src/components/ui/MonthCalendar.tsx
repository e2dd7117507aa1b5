import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
// The package's index would also bundle its agenda and timeline views.
import Calendar from 'react-native-calendars/src/calendar';
import { addDays, type Day } from '#rules/days';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { space } from '@/styles/theme';
import {
  CalendarDay,
  type CalendarDays,
  CalendarDaysContext,
  type DayRange,
} from './CalendarDay';
import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface MonthCalendarProps extends Omit<CalendarDays, 'today'> {
  /** Its month is shown first. The default is the range's start, or today. */
  initialDay?: Day;
  /** One tap chooses a single day; a second, on a later day, stretches to it. */
  onRangeChange?: (range: DayRange) => void;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const NoHeader = (): null => null;
const firstOfMonth = (day: Day): Day => `${day.slice(0, 7)}-01`;

/** The library lays out the month. The words are ours, since its own are English. */
export function MonthCalendar({
  initialDay,
  onRangeChange,
  ...days
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(
    firstOfMonth(initialDay ?? days.range?.start ?? today),
  );
  const [anchor, setAnchor] = useState<Day>();
  const nextMonth = firstOfMonth(addDays(month, 31));
  const isFirst = days.minDay !== undefined && month <= days.minDay;
  const isLast = days.maxDay !== undefined && nextMonth > days.maxDay;
  const hasArrows = !isFirst || !isLast;

  function pickRange(day: Day): void {
    const stretches = anchor !== undefined && day >= anchor;
    setAnchor(stretches ? undefined : day);
    onRangeChange?.({ start: stretches ? anchor : day, end: day });
  }

  return (
    <Stack gap="sm">
      <Row spread>
        {hasArrows && (
          <IconButton
            icon="chevron-left"
            label={t('common.calendar.previous')}
            disabled={isFirst}
            onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
          />
        )}
        <Text bold center aria-live="polite">
          {format.month(month)}
        </Text>
        {hasArrows && (
          <IconButton
            icon="chevron-right"
            label={t('common.calendar.next')}
            disabled={isLast}
            onPress={() => setMonth(nextMonth)}
          />
        )}
      </Row>
      <Stack gap="xs" style={styles.grid}>
        <Row aria-hidden style={styles.weekdays}>
          {WEEKDAYS.map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              center
              maxFontSizeMultiplier={1.1}
              style={styles.weekday}
            >
              {format.weekday(weekday)}
            </Text>
          ))}
        </Row>
        <CalendarDaysContext
          value={{
            ...days,
            today,
            onDayPress: onRangeChange ? pickRange : days.onDayPress,
          }}
        >
          <Calendar
            key={month}
            current={month}
            hideExtraDays
            customHeader={NoHeader}
            dayComponent={CalendarDay}
            theme={THEME}
            style={styles.calendar}
          />
        </CalendarDaysContext>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Reaches into the card's padding, for wider days on a narrow phone.
  grid: { marginHorizontal: -space.md },
  weekdays: { gap: 0 },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
