import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useVendorWork, type WorkView } from '@/hooks/useVendorWork';
import { tints } from '@/styles/theme';
import { DeliveryCard } from '../deliveries/DeliveryCard';
import { PagedList } from '../ui/PagedList';
import { Segmented } from '../ui/Segmented';
import { Tag } from '../ui/Tag';
import { TrackingNotice } from './TrackingNotice';

const VIEWS = ['today', 'upcoming'] as const;

interface WorkListProps {
  view: WorkView;
  onChangeView: (view: WorkView) => void;
}

export function WorkList({ view, onChangeView }: WorkListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const work = useVendorWork(view);
  const isToday = view === 'today';

  return (
    <PagedList
      query={work[view]}
      header={
        <>
          <Segmented
            label={t('common.tabs.deliveries')}
            options={VIEWS.map((value) => ({
              value,
              label: t(`proof.list.${value}.name`),
            }))}
            value={view}
            onChange={onChangeView}
          />
          <TrackingNotice />
        </>
      }
      sectionOf={
        isToday ? undefined : (job) => format.nearDay(job.scheduledDate, today)
      }
      renderItem={(job) => (
        <DeliveryCard delivery={job}>
          {job.refusals.length > 0 && (
            <Tag
              label={t('outbox.refused')}
              icon="alert"
              tint={tints.trouble}
            />
          )}
        </DeliveryCard>
      )}
      empty={{
        icon: 'truck-outline',
        title: t(`proof.list.${view}.empty`),
        message: t('proof.list.emptyHint'),
        action:
          isToday && work.upcoming.items.length > 0
            ? {
                label: t('proof.list.seeUpcoming'),
                onPress: () => onChangeView('upcoming'),
              }
            : undefined,
      }}
    />
  );
}
