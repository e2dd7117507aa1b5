import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Day, daysBetween } from '#rules/days';
import type { Unit } from '#rules/enums';
import {
  formatDay,
  formatInstant,
  formatMonth,
  formatNumber,
  formatQuantity,
  formatTime,
  localName,
  type Named,
  SHORT_WEEKDAY_NAMES,
  UNIT_NAMES,
} from '#rules/format';
import { useLanguage } from './useLanguage';

export interface Format {
  day: (day: Day, show?: { weekday?: boolean; year?: boolean }) => string;
  /** "Today", "Tomorrow", "Yesterday", or else "Wed, 6 Jan". */
  nearDay: (day: Day, today: Day) => string;
  weekday: (weekday: number) => string;
  month: (dayOrMonth: string) => string;
  time: (instant: Date | string) => string;
  instant: (instant: Date | string) => string;
  /** "5 min ago". `now` comes from useNow, so that the text keeps up. */
  age: (instant: Date | string, now: number) => string;
  number: (value: number, maxDecimals?: number) => string;
  /** From a share of 0 to 1; a dash for none. */
  percent: (share: number | null) => string;
  quantity: (quantity: number, unit: Unit) => string;
  unit: (unit: Unit) => string;
  name: (record: Named | { nameEn: string; nameGu: string }) => string;
}

export function useFormat(): Format {
  const language = useLanguage();
  const { t } = useTranslation();

  return useMemo<Format>(
    () => ({
      day: (day, show) => formatDay(day, language, show),
      nearDay: (day, today) => {
        const near = (['yesterday', 'today', 'tomorrow'] as const)[
          daysBetween(today, day) + 1
        ];
        return near
          ? t(`common.${near}`)
          : formatDay(day, language, { weekday: true });
      },
      weekday: (weekday) => SHORT_WEEKDAY_NAMES[language][weekday] ?? '',
      month: (dayOrMonth) => formatMonth(dayOrMonth, language),
      time: (instant) => formatTime(instant, language),
      instant: (instant) => formatInstant(instant, language),
      age: (instant, now) => {
        const minutes = Math.floor(
          (now - new Date(instant).getTime()) / 60_000,
        );
        const hours = Math.floor(minutes / 60);
        if (minutes < 1) return t('common.age.now');
        if (hours < 1) return t('common.age.minutes', { count: minutes });
        if (hours < 24) return t('common.age.hours', { count: hours });
        return t('common.age.days', { count: Math.floor(hours / 24) });
      },
      number: formatNumber,
      percent: (share) =>
        share === null ? '–' : `${formatNumber(share * 100, 1)}%`,
      quantity: (quantity, unit) => formatQuantity(quantity, unit, language),
      unit: (unit) => UNIT_NAMES[language][unit],
      name: (record) =>
        localName(
          'nameEn' in record
            ? { name: record.nameEn, nameGu: record.nameGu }
            : record,
          language,
        ),
    }),
    [language, t],
  );
}
