import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '#rules/days';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, sizes, tints, type Tone } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DayRange {
  start: Day;
  end: Day;
}

export interface DayMark {
  /** Read out after the date. */
  label: string;
  /** Without one, the day is filled red. */
  tone?: Tone;
  /** So that the tone is never all that tells two marks apart. */
  icon?: IconName;
}

export interface CalendarDays {
  today: Day;
  minDay?: Day;
  maxDay?: Day;
  range?: DayRange;
  marks?: Record<Day, DayMark>;
  onDayPress?: (day: Day) => void;
}

// The library memoises its cells and passes them no props of ours.
export const CalendarDaysContext = createContext<CalendarDays>({ today: '' });

export function CalendarDay({
  date,
}: {
  date?: { dateString: Day; day: number };
}): ReactElement | null {
  const { today, minDay, maxDay, range, marks, onDayPress } =
    use(CalendarDaysContext);
  const format = useFormat();
  if (!date) return null;

  const day = date.dateString;
  const mark = marks?.[day];
  const isOutside = day < (minDay ?? day) || day > (maxDay ?? day);
  const isInRange =
    range !== undefined && day >= range.start && day <= range.end;
  const isEdge = day === range?.start || day === range?.end;
  const isFilled = marks ? mark && !mark.tone : isEdge;
  const tint = isFilled
    ? { ink: colors.onAction, fill: colors.action }
    : mark?.tone && tints[mark.tone];

  const label = [format.day(day, { weekday: true, year: true }), mark?.label]
    .filter(Boolean)
    .join(', ');
  const style = [
    styles.cell,
    isInRange && styles.inRange,
    day === range?.start && styles.start,
    day === range?.end && styles.end,
  ];
  const number = (
    <View
      style={[
        styles.number,
        day === today && styles.today,
        tint && { backgroundColor: tint.fill },
      ]}
    >
      <Text
        bold={Boolean(tint) || isEdge}
        color={tint?.ink}
        maxFontSizeMultiplier={1.3}
      >
        {date.day}
      </Text>
      {mark?.icon && (
        <View style={styles.icon}>
          <Icon name={mark.icon} size={14} color={tint?.ink} />
        </View>
      )}
    </View>
  );

  return onDayPress ? (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isInRange}
      disabled={isOutside}
      onPress={() => onDayPress(day)}
      style={style}
    >
      {number}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {number}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inRange: { backgroundColor: colors.chip },
  start: {
    borderTopLeftRadius: radius.control,
    borderBottomLeftRadius: radius.control,
  },
  end: {
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
  number: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  icon: {
    position: 'absolute',
    right: -3,
    bottom: -4,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  today: { borderWidth: 1, borderColor: colors.action },
});
