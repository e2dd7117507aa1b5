import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarList } from '@/components/charts/BarList';
import { STATUS_LOOKS } from '@/components/ui/StatusBadge';
import { mainMeasure, useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOutbox } from '@/hooks/useOutbox';
import { useOpenRows } from '@/hooks/useSelection';
import { useToday } from '@/hooks/useToday';
import type { Schema } from '@/types/api';
import { CHART_COLORS } from '../colors';
import { Panel } from '../parts/Panel';
import { Nothing } from '../parts/Ranked';
import { WaitingList } from '../parts/WaitingList';
import { LoadPanel } from './LoadPanel';
import { ProgressPanel } from './ProgressPanel';
import { RecordPanel } from './RecordPanel';

interface VendorProps {
  vendor: Schema<'VendorDashboardDto'>;
}

function AttentionPanel({ vendor }: VendorProps): ReactElement {
  const { t } = useTranslation();
  const openRows = useOpenRows();
  const { entries } = useOutbox();
  const { day } = vendor.todayLoad;
  return (
    <Panel title={t('analytics.vendor.attention')}>
      <WaitingList
        all={[
          {
            ...STATUS_LOOKS.waiting,
            title: t('status.name.waiting'),
            explanation: t('analytics.explanation.unsent'),
            count: entries.length,
            since: entries[0]?.occurredAt ?? null,
            onPress: () => router.push('/outbox'),
          },
          ...(['locked', 'flagged'] as const).map((queue) => ({
            ...STATUS_LOOKS[queue],
            ...vendor[queue],
            title: t(`status.name.${queue}`),
            explanation: t(`analytics.explanation.${queue}Now`),
            onPress: () =>
              openRows({ from: day, to: day, figure: `${queue}Now` }),
          })),
        ]}
      />
    </Panel>
  );
}

function WeekPanel({ vendor: { week } }: VendorProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const today = useToday();
  const openRows = useOpenRows();
  const measure = mainMeasure(...week);
  return (
    <Panel
      title={t('analytics.vendor.week')}
      explanation={t('analytics.explanation.load')}
    >
      {week.some(({ deliveries }) => deliveries > 0) ? (
        <BarList
          items={week.map((load) => ({
            id: load.day,
            name: format.nearDay(load.day, today),
            parts: [load[measure]],
            palette: [CHART_COLORS.plain],
            value: words.amount(load[measure], measure),
            detail: [
              words.deliveries(load.deliveries),
              measure === 'kg' &&
                load.bundles > 0 &&
                `+ ${words.amount(load.bundles, 'bundles')}`,
            ]
              .filter(Boolean)
              .join(' · '),
            onPress: () =>
              openRows({ from: load.day, to: load.day, figure: 'load' }),
          }))}
        />
      ) : (
        <Nothing message={t('analytics.vendor.emptyWeek')} />
      )}
    </Panel>
  );
}

export function VendorDashboard(props: VendorProps): ReactElement {
  return (
    <>
      <ProgressPanel {...props} />
      <LoadPanel {...props} />
      <AttentionPanel {...props} />
      <WeekPanel {...props} />
      <RecordPanel {...props} />
    </>
  );
}
