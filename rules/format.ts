// Written out, not taken from Intl: gu-IN is missing on some phones, and the
// app, the notifications and the report must all read the same.
import { type Day, dayOf, indiaClock, weekdayOf } from './days';
import type { Language, Unit } from './enums';

const words = (list: string): string[] => list.split(' ');

const MONTH_NAMES: Record<Language, string[]> = {
  en: words(
    'January February March April May June July August September October November December',
  ),
  gu: words(
    'જાન્યુઆરી ફેબ્રુઆરી માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટેમ્બર ઑક્ટોબર નવેમ્બર ડિસેમ્બર',
  ),
};

export const SHORT_MONTH_NAMES: Record<Language, string[]> = {
  en: MONTH_NAMES.en.map((name) => name.slice(0, 3)),
  gu: words('જાન્યુ ફેબ્રુ માર્ચ એપ્રિલ મે જૂન જુલાઈ ઑગસ્ટ સપ્ટે ઑક્ટો નવે ડિસે'),
};

/** From Sunday. */
const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: words('Sunday Monday Tuesday Wednesday Thursday Friday Saturday'),
  gu: words('રવિવાર સોમવાર મંગળવાર બુધવાર ગુરુવાર શુક્રવાર શનિવાર'),
};

export const SHORT_WEEKDAY_NAMES: Record<Language, string[]> = {
  en: WEEKDAY_NAMES.en.map((name) => name.slice(0, 3)),
  gu: WEEKDAY_NAMES.gu.map((name) => name.replace('વાર', '')),
};

export const UNIT_NAMES: Record<Language, Record<Unit, string>> = {
  en: { kg: 'kg', quintal: 'quintal', tonne: 'tonne', bundle: 'bundle' },
  gu: { kg: 'કિલો', quintal: 'ક્વિન્ટલ', tonne: 'ટન', bundle: 'પૂળા' },
};

/** Digits 0-9, grouped the Indian way: 1,00,000.5 */
export function formatNumber(value: number, maxDecimals = 3): string {
  if (Number.isInteger(value) && Math.abs(value) < 1000) return String(value);
  const rounded = Number(value.toFixed(maxDecimals));
  return String(rounded).replace(/\d+/, (whole) =>
    whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,'),
  );
}

export function formatQuantity(
  quantity: number,
  unit: Unit,
  language: Language,
): string {
  const isPlural = language === 'en' && unit !== 'kg' && quantity !== 1;
  return `${formatNumber(quantity)} ${UNIT_NAMES[language][unit]}${isPlural ? 's' : ''}`;
}

const monthIndex = (dayOrMonth: string): number =>
  Number(dayOrMonth.slice(5, 7)) - 1;

/** "6 Jan", or "Wed, 6 Jan 2027" with both options. */
export function formatDay(
  day: Day,
  language: Language,
  show: { weekday?: boolean; year?: boolean } = {},
): string {
  const weekday = show.weekday
    ? `${SHORT_WEEKDAY_NAMES[language][weekdayOf(day)]}, `
    : '';
  const year = show.year ? ` ${day.slice(0, 4)}` : '';
  return `${weekday}${Number(day.slice(8))} ${SHORT_MONTH_NAMES[language][monthIndex(day)]}${year}`;
}

/** "January 2027", from a day or from YYYY-MM. */
export function formatMonth(dayOrMonth: string, language: Language): string {
  return `${MONTH_NAMES[language][monthIndex(dayOrMonth)]} ${dayOrMonth.slice(0, 4)}`;
}

function gujaratiDayPart(hour: number): string {
  if (hour < 4 || hour >= 20) return 'રાત્રે';
  if (hour < 12) return 'સવારે';
  return hour < 16 ? 'બપોરે' : 'સાંજે';
}

/** India's time: "2:05 pm", "બપોરે 2:05". */
export function formatTime(instant: Date | string, language: Language): string {
  const clock = indiaClock(instant);
  const hour = clock.getUTCHours();
  const time = `${hour % 12 || 12}:${String(clock.getUTCMinutes()).padStart(2, '0')}`;
  return language === 'gu'
    ? `${gujaratiDayPart(hour)} ${time}`
    : `${time} ${hour < 12 ? 'am' : 'pm'}`;
}

export function formatInstant(
  instant: Date | string,
  language: Language,
): string {
  return `${formatDay(dayOf(instant), language)}, ${formatTime(instant, language)}`;
}

export interface Named {
  name: string;
  nameGu?: string | null;
}

/** A record without a Gujarati name keeps its own. */
export function localName(record: Named, language: Language): string {
  return (language === 'gu' && record.nameGu) || record.name;
}
