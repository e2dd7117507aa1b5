import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '#rules/days';
import { UNDERWAY_STATUSES } from '#rules/transitions';
import { useSession } from '@/hooks/useSession';
import { useRequestSchedule } from '@/hooks/useShedDeliveries';
import { useToday } from '@/hooks/useToday';
import type { Delivery, FodderRequest } from '@/types/api';
import { DeliveryCard } from '../deliveries/DeliveryCard';
import { ShedCode } from '../deliveries/ShedCode';
import { Button } from '../ui/Button';
import { QueryView } from '../ui/QueryView';
import { SectionTitle } from '../ui/SectionTitle';
import { ScheduleActions } from './ScheduleActions';

const FIRST_SHOWN = 7;

/** A long schedule opens at the next delivery to arrive. */
function nearest(deliveries: Delivery[], today: Day): Delivery[] {
  const next = deliveries.findIndex(
    ({ scheduledDate, status }) =>
      scheduledDate >= today || UNDERWAY_STATUSES.includes(status),
  );
  const end = next < 0 ? deliveries.length : next + FIRST_SHOWN;
  return deliveries.slice(0, end).slice(-FIRST_SHOWN);
}

export function RequestSchedule({
  request,
}: {
  request: FodderRequest;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const schedule = useRequestSchedule(request.id);
  const isSupervisor = useSession().user?.role === 'supervisor';
  const [showsAll, setShowsAll] = useState(false);

  return (
    <>
      <SectionTitle title={t('requests.schedule.title')} />
      <QueryView query={schedule} hideOfflineTag>
        {(deliveries) => (
          <>
            {isSupervisor && (
              <ScheduleActions request={request} deliveries={deliveries} />
            )}
            {(showsAll ? deliveries : nearest(deliveries, today)).map(
              (delivery) => (
                <DeliveryCard key={delivery.id} hideShed delivery={delivery}>
                  <ShedCode code={delivery.code} />
                </DeliveryCard>
              ),
            )}
            {!showsAll && deliveries.length > FIRST_SHOWN && (
              <Button
                variant="secondary"
                label={t('requests.schedule.showAll', {
                  count: deliveries.length,
                })}
                onPress={() => setShowsAll(true)}
              />
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
