import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '#rules/days';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { Panel } from './Panel';

/** Today's deliveries. A dashboard cached on an earlier day names that day instead. */
export function DayPanel({
  day,
  children,
}: {
  day: Day;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel
      title={t(`analytics.day.${day === useToday() ? 'today' : 'earlier'}`)}
      subtitle={format.day(day, { weekday: true })}
      explanation={t('analytics.explanation.today')}
    >
      {children}
    </Panel>
  );
}
