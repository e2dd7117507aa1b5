import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES } from '#rules/transitions';
import { useDraft } from '@/hooks/useDraft';
import { useJob } from '@/hooks/useJob';
import { deliveryOf } from '@/services/outbox/items';
import { DeliverySummary } from '../deliveries/DeliverySummary';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { JobNotice } from './JobNotice';
import { NextStep } from './NextStep';
import { ProofForm } from './ProofForm';
import { Refusals } from './Refusals';

/** The form while the delivery can be closed, and otherwise how it stands. */
export function DeliveredStep({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useJob(id);
  const job = query.data;
  const draft = useDraft(`delivered:${id}`, { quantity: '' });
  const isClosed = job !== undefined && !OPEN_STATUSES.includes(job.status);
  useEffect(() => {
    if (isClosed && draft.isStarted) draft.clear();
  }, [isClosed, draft]);

  if (job?.status === 'out_for_delivery' && !job.locked)
    return (
      <ProofForm
        job={job}
        quantity={draft.value.quantity}
        onChangeQuantity={(quantity) => draft.update({ quantity })}
      />
    );
  return (
    <Screen
      title={t('proof.title')}
      onRefresh={query.refresh}
      footer={job && <NextStep job={job} />}
    >
      <Refusals matches={(entry) => deliveryOf(entry) === id} />
      <QueryView query={query}>
        {(shown) => (
          <>
            <JobNotice job={shown} />
            <DeliverySummary delivery={shown} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
