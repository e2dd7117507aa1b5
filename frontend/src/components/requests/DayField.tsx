import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addDays, type Day } from '#rules/days';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { space } from '@/styles/theme';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field, type FieldProps, fieldStyles } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { MonthCalendar } from '../ui/MonthCalendar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DayFieldProps extends FieldProps {
  value: Day;
  minDay: Day;
  maxDay?: Day;
  onChange: (day: Day) => void;
}

export function DayField({
  value,
  minDay,
  maxDay,
  onChange,
  ...field
}: DayFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const date = format.day(value, { weekday: true });
  const isNear = value === today || value === addDays(today, 1);
  const shown = isNear ? `${format.nearDay(value, today)} · ${date}` : date;

  return (
    <>
      <Field {...field}>
        {({ 'aria-invalid': isInvalid, ...control }) => (
          <Touchable
            {...control}
            aria-label={`${field.label}: ${shown}`}
            onPress={() => setIsOpen(true)}
            style={[
              fieldStyles.box,
              styles.box,
              isInvalid && fieldStyles.invalid,
            ]}
          >
            <Text>{shown}</Text>
            <Icon name="calendar-month-outline" />
          </Touchable>
        )}
      </Field>
      <Dialog
        visible={isOpen}
        title={field.label}
        onClose={() => setIsOpen(false)}
      >
        <MonthCalendar
          initialDay={value < minDay ? minDay : value}
          range={{ start: value, end: value }}
          minDay={minDay}
          maxDay={maxDay}
          onDayPress={(day) => {
            setIsOpen(false);
            onChange(day);
          }}
        />
        <Button
          variant="plain"
          label={t('common.close')}
          onPress={() => setIsOpen(false)}
        />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.between,
  },
});
