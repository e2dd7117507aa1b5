import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeliveryStatus } from '#rules/enums';
import { LIMITS } from '#rules/limits';
import {
  FOLLOW_VIEWS,
  type FollowView,
  useDeliveries,
} from '@/hooks/useDeliveries';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { Delivery } from '@/types/api';
import { CancelDialog } from '../deliveries/CancelDialog';
import { DeliveryCard } from '../deliveries/DeliveryCard';
import { Button } from '../ui/Button';
import { PagedList } from '../ui/PagedList';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { CancelChoice } from './CancelChoice';

/** What is moving comes first, and what is closed last. */
const TODAY_ORDER: DeliveryStatus[] = [
  'out_for_delivery',
  'in_progress',
  'scheduled',
  'delivered',
  'flagged',
  'verified',
  'cancelled',
];

interface FollowListProps {
  view: FollowView;
  onChangeView: (view: FollowView) => void;
}

export function FollowList({
  view,
  onChangeView,
}: FollowListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const query = useDeliveries(view);
  const [ticked, setTicked] = useState<string[]>([]);
  // Fixed when the dialog opens, so that a poll cannot change what is confirmed.
  const [cancelling, setCancelling] = useState<string[]>();

  const withStatus = (status: DeliveryStatus): Delivery[] =>
    query.items.filter((delivery) => delivery.status === status);
  const items =
    view === 'today' ? TODAY_ORDER.flatMap(withStatus) : query.items;
  const canChoose = view === 'missed' || view === 'upcoming';
  const listed = canChoose ? items.map(({ id }) => id) : [];
  const chosen = listed.filter((id) => ticked.includes(id));
  const all = listed.slice(0, LIMITS.cancelBatch);
  const isAllChosen = chosen.length === all.length;

  function toggle(id: string): void {
    if (chosen.includes(id)) setTicked(chosen.filter((other) => other !== id));
    else if (chosen.length < LIMITS.cancelBatch) setTicked([...chosen, id]);
  }

  const sectionOf = ({ status, scheduledDate }: Delivery): string =>
    view === 'today'
      ? `${t(`status.name.${status}`)} (${withStatus(status).length})`
      : format.nearDay(scheduledDate, today);

  return (
    <Screen
      scroll={false}
      title={t('common.tabs.deliveries')}
      footer={
        chosen.length > 0 && (
          <Button
            variant="danger"
            label={t('deliveries.cancel.confirm', { count: chosen.length })}
            onPress={() => setCancelling(chosen)}
          />
        )
      }
    >
      <PagedList
        query={{ ...query, items }}
        header={
          <>
            <Segmented
              label={t('review.show')}
              options={FOLLOW_VIEWS.map((value) => ({
                value,
                label: t(`review.view.${value}.name`),
              }))}
              value={view}
              onChange={(next) => {
                setTicked([]);
                onChangeView(next);
              }}
            />
            {view === 'missed' && all.length > 1 && (
              <CancelChoice
                label={t('review.chooseAll', { count: all.length })}
                isChosen={isAllChosen}
                onToggle={() => setTicked(isAllChosen ? [] : all)}
              />
            )}
          </>
        }
        sectionOf={sectionOf}
        renderItem={(delivery) => (
          <DeliveryCard delivery={delivery}>
            <Text variant="caption">
              {t('deliveries.timeline.vendor', { name: delivery.vendorName })}
            </Text>
            {canChoose && (
              <CancelChoice
                label={t('review.choose')}
                isChosen={chosen.includes(delivery.id)}
                onToggle={() => toggle(delivery.id)}
              />
            )}
          </DeliveryCard>
        )}
        empty={{
          icon: 'truck-check-outline',
          title: t(`review.view.${view}.none`),
          message: t(`review.view.${view}.hint`),
        }}
      />
      {cancelling && (
        <CancelDialog
          ids={cancelling}
          onCancelled={() => setTicked([])}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </Screen>
  );
}
