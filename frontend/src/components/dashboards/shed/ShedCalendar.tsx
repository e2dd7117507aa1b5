import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '#rules/periods';
import type { DayMark } from '@/components/ui/CalendarDay';
import { Row } from '@/components/ui/Layout';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useOpenRows } from '@/hooks/useSelection';
import { tints } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { Panel } from '../parts/Panel';

/** A day takes the tint of the first of these that it has. */
const KINDS = [
  { kind: 'missed', tone: 'trouble', icon: 'alert' },
  { kind: 'coming', tone: 'waiting', icon: 'calendar-clock-outline' },
  { kind: 'arrived', tone: 'done', icon: 'check-circle-outline' },
] as const;

interface ShedCalendarProps {
  month: Period;
  days: Schema<'DayCountsDto'>[];
}

export function ShedCalendar({ month, days }: ShedCalendarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openRows = useOpenRows();
  const missed = days.filter((day) => day.missed > 0);

  function markOf(day: Schema<'DayCountsDto'>): DayMark {
    const kinds = KINDS.filter(({ kind }) => day[kind] > 0);
    return {
      tone: kinds[0]?.tone,
      icon: kinds[0]?.icon,
      label: kinds
        .map(({ kind }) => `${t(`analytics.shed.${kind}`)} ${day[kind]}`)
        .join(', '),
    };
  }

  return (
    <Panel
      title={t('analytics.shed.calendar')}
      explanation={t('analytics.explanation.calendar')}
    >
      <MonthCalendar
        key={month.from}
        initialDay={month.from}
        minDay={month.from}
        maxDay={month.to}
        marks={Object.fromEntries(days.map((day) => [day.day, markOf(day)]))}
        onDayPress={(day) => openRows({ from: day, to: day, figure: 'total' })}
      />
      <Row wrap gap="xs">
        {[...KINDS].reverse().map(({ kind, tone, icon }) => (
          <Tag
            key={kind}
            icon={icon}
            tint={tints[tone]}
            label={t(`analytics.shed.${kind}`)}
          />
        ))}
      </Row>
      {missed.length > 0 && (
        <Text variant="caption" color={tints.trouble.ink}>
          {`${t('analytics.shed.missed')}: ${missed.map(({ day }) => format.day(day)).join(', ')}`}
        </Text>
      )}
    </Panel>
  );
}
