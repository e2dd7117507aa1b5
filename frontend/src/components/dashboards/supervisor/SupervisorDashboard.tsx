import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '#rules/days';
import { Chip } from '@/components/ui/Chip';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { Schema } from '@/types/api';
import { ReceivedByPanel, WorstFirstPanel } from '../panels/RankingPanels';
import { RatesPanel } from '../panels/RatesPanel';
import { TrendPanel } from '../panels/TrendPanel';
import { DayPanel } from '../parts/DayPanel';
import { Nothing } from '../parts/Ranked';
import { StatusSplit } from '../parts/StatusSplit';
import { NeedsActionPanel } from './NeedsActionPanel';

interface SupervisorDashboardProps {
  today: Day;
  supervisor: Schema<'SupervisorDashboardDto'>;
}

export function SupervisorDashboard({
  today,
  supervisor,
}: SupervisorDashboardProps): ReactElement {
  const { t } = useTranslation();
  const { summary } = supervisor;
  const selection = { from: summary.from, to: summary.to };
  return (
    <>
      <NeedsActionPanel today={today} queues={supervisor.needsAction} />
      <DayPanel day={today}>
        {Object.values(supervisor.today).some(Boolean) ? (
          <StatusSplit day={today} counts={supervisor.today} />
        ) : (
          <Nothing message={t('analytics.day.nothing')} />
        )}
      </DayPanel>
      <ReceivedByPanel
        by="village"
        selection={selection}
        given={supervisor.villages}
      />
      <SectionTitle
        title={t('analytics.insights.title')}
        trailing={
          <Chip
            icon="tune-variant"
            label={t('analytics.insights.open')}
            onPress={() => router.push('/insights')}
          />
        }
      />
      <RatesPanel selection={selection} summary={summary} />
      {summary.counts.total > 0 && (
        <>
          <TrendPanel
            step="day"
            selection={selection}
            given={supervisor.trend}
          />
          <ReceivedByPanel
            by="fodder"
            selection={selection}
            given={supervisor.fodder}
          />
          <WorstFirstPanel
            by="shed"
            selection={selection}
            given={supervisor.sheds}
          />
          <WorstFirstPanel
            by="vendor"
            selection={selection}
            given={supervisor.vendors}
          />
        </>
      )}
    </>
  );
}
