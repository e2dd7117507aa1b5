import { useTranslation } from 'react-i18next';
import { multiplyQuantity } from '#rules/quantities';
import { commonReasons, wordReason } from '#rules/reject-reasons';
import type { RequestFields } from '#rules/requests';
import { deliveryDates, type Schedule } from '#rules/schedule';
import { useFormat } from './useFormat';
import { useLanguage } from './useLanguage';

interface RequestWords {
  commonReasons: string[];
  reason: (text: string) => string;
  /** "Weekly", or a custom schedule's weekdays. */
  frequency: (schedule: Schedule) => string;
  /** "2 Mar to 8 Mar" */
  period: (schedule: Schedule) => string;
  /** "50 kg x 4 deliveries = 200 kg" */
  total: (request: RequestFields) => string;
}

export function useRequestWords(): RequestWords {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  return {
    commonReasons: commonReasons(language),
    reason: (text) => wordReason(text, language),
    frequency: ({ frequency, customDays = [], startDate, endDate }) => {
      if (startDate === endDate) return t('requests.once');
      return frequency === 'custom'
        ? t('requests.everyWeekday', {
            days: customDays.map(format.weekday).join(', '),
          })
        : t(`status.frequency.${frequency}`);
    },
    period: ({ startDate, endDate }) =>
      startDate === endDate
        ? format.day(startDate, { weekday: true })
        : t('requests.period', {
            from: format.day(startDate),
            to: format.day(endDate),
          }),
    total: (request) => {
      const { quantity, unit } = request;
      const count = deliveryDates(request).length;
      const total = format.quantity(multiplyQuantity(quantity, count), unit);
      return t('requests.total', {
        count,
        each: format.quantity(quantity, unit),
        // A line never breaks between the total and its unit.
        total: total.replace(' ', '\u00a0'),
      });
    },
  };
}
