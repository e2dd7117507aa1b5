import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '#rules/days';
import { STATUS_LOOKS } from '@/components/ui/StatusBadge';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useWaitingEnquiries } from '@/hooks/useReports';
import { useOpenRows } from '@/hooks/useSelection';
import type { Schema } from '@/types/api';
import { Panel } from '../parts/Panel';
import { WaitingList } from '../parts/WaitingList';

interface NeedsActionProps {
  today: Day;
  queues: Schema<'NeedsActionDto'>;
}

export function NeedsActionPanel({
  today,
  queues,
}: NeedsActionProps): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const enquiries = useWaitingEnquiries().data;
  return (
    <Panel title={t('analytics.supervisor.needsAction')}>
      <WaitingList
        all={[
          {
            ...queues.approvals,
            icon: 'clipboard-check-outline',
            tone: 'waiting',
            title: t('analytics.supervisor.approvals'),
            explanation: t('analytics.explanation.approvals'),
            onPress: () => router.navigate('/supervisor/approvals'),
          },
          {
            ...queues.verification,
            icon: 'check-decagram-outline',
            tone: 'waiting',
            title: words.name('awaiting'),
            explanation: words.explanation('awaiting'),
            onPress: () => router.navigate('/supervisor/verify'),
          },
          ...(['flagged', 'locked', 'missed'] as const).map((view) => ({
            ...queues[view],
            ...STATUS_LOOKS[view],
            title: t(`status.name.${view}`),
            explanation:
              view === 'missed'
                ? words.explanation('overdue')
                : t(`analytics.explanation.${view}Now`),
            onPress: () =>
              router.navigate({
                pathname: '/supervisor/deliveries',
                params: { view },
              }),
          })),
          {
            ...queues.unserved,
            icon: 'cow',
            tone: 'trouble',
            title: words.name('unserved'),
            explanation: words.explanation('unserved'),
            onPress: () =>
              openRows({ from: today, to: today, figure: 'unserved' }),
          },
          ...(enquiries
            ? [
                {
                  count: enquiries.count,
                  since: enquiries.oldestAt,
                  icon: 'chat-question-outline',
                  tone: 'waiting',
                  title: t('feedback.enquiries.waiting'),
                  explanation: t('feedback.enquiries.emptyHint'),
                  onPress: () => router.navigate('/feedback/enquiries'),
                } as const,
              ]
            : []),
        ]}
      />
    </Panel>
  );
}
