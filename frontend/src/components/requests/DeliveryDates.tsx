import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '#rules/days';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/styles/theme';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

/** A line for each month: "March 2027: 1, 3, 5, 7". */
export function DeliveryDates({ dates }: { dates: Day[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const months = [...new Set(dates.map((day) => day.slice(0, 7)))];
  const only = dates.length === 1 && dates[0];
  const numbersIn = (month: string): string =>
    dates
      .filter((day) => day.startsWith(month))
      .map((day) => Number(day.slice(8)))
      .join(', ');

  return (
    <Stack gap="xs">
      <Text color={colors.quiet}>{t('requests.form.deliveryDates')}</Text>
      {months.map((month) => (
        <Text key={month} bold>
          {only
            ? format.day(only, { weekday: true })
            : `${format.month(month)}: ${numbersIn(month)}`}
        </Text>
      ))}
    </Stack>
  );
}
