import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES } from '#rules/transitions';
import { useFormat } from '@/hooks/useFormat';
import { type JobDetail, useJob } from '@/hooks/useJob';
import { useLiveFix } from '@/hooks/useLiveFix';
import { useToday } from '@/hooks/useToday';
import { deliveryOf } from '@/services/outbox/items';
import { CallButton } from '../deliveries/CallButton';
import { DeliverySummary } from '../deliveries/DeliverySummary';
import { EventTimeline } from '../deliveries/EventTimeline';
import { AskAboutThis } from '../feedback/AskAboutThis';
import { PinMap } from '../maps/PinMap';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { JobNotice } from './JobNotice';
import { NextStep } from './NextStep';
import { Refusals } from './Refusals';

/** The whole screen of one delivery, for its vendor. */
export function VendorDelivery({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useJob(id);
  return (
    <Screen
      title={t('proof.title')}
      subtitle={query.data && format.name(query.data.shed)}
      onRefresh={query.refresh}
      footer={query.data && <NextStep job={query.data} />}
    >
      <Refusals matches={(entry) => deliveryOf(entry) === id} />
      <QueryView query={query}>{(job) => <JobCards job={job} />}</QueryView>
    </Screen>
  );
}

function JobCards({ job }: { job: JobDetail }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isOpen = OPEN_STATUSES.includes(job.status);
  const fix = useLiveFix(isOpen && job.scheduledDate <= today);
  return (
    <>
      <JobNotice job={job} />
      <DeliverySummary delivery={job}>
        {job.vehicle && (
          <DetailRow
            label={t('tracking.map.pin.truck')}
            value={job.vehicle.regNumber}
          />
        )}
        {isOpen &&
          job.keepers?.map((keeper) => (
            <CallButton key={keeper.phone} {...keeper} />
          ))}
      </DeliverySummary>
      <Card>
        <PinMap
          shed={job.shed}
          truck={isOpen ? (fix ?? job.lastPosition) : null}
          photos={isOpen ? [] : job.photos}
        />
      </Card>
      {job.supervisor && !job.locked && (
        <Card title={t('status.role.supervisor')}>
          <CallButton {...job.supervisor} />
        </Card>
      )}
      <EventTimeline events={job.events} />
      <AskAboutThis deliveryId={job.id} />
    </>
  );
}
