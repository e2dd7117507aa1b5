import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useQueuedRequests } from '@/hooks/useQueuedRequests';
import type { RequestForm } from '@/hooks/useRequestForm';
import { useRequest } from '@/hooks/useRequests';
import { useToday } from '@/hooks/useToday';
import { takeBack } from '@/services/outbox/outbox';
import { NEW_REQUEST_DRAFT, repeatOf, toDraft } from '@/services/requestDraft';
import { ErrorNotice } from '../ui/ErrorNotice';
import { DraftOffer } from './DraftOffer';

const forgetLink = (): void =>
  router.setParams({ again: undefined, refused: undefined });

/** Fills the form from `?again=<request id>` or `?refused=<outbox id>`. */
export function Prefill({ form }: { form: RequestForm }): ReactElement | null {
  const { again, refused } = useLocalSearchParams<{
    again?: string;
    refused?: string;
  }>();
  const today = useToday();
  const { data: earlier, error, refresh } = useRequest(again);
  const returned = useQueuedRequests().find(({ id }) => id === refused);

  if (returned?.state === 'refused')
    return (
      <DraftOffer
        key={returned.id}
        hasDraft={form.isStarted}
        fill={async () => {
          await takeBack(returned.id, {
            name: NEW_REQUEST_DRAFT,
            value: toDraft(returned.body),
          });
          form.refuse(returned.error.fields);
        }}
        onDone={forgetLink}
      />
    );
  if (!again) return null;
  if (!earlier) return <ErrorNotice error={error} onRetry={refresh} />;
  return (
    <DraftOffer
      key={again}
      hasDraft={form.isStarted}
      fill={() => form.update(repeatOf(earlier, today))}
      onDone={forgetLink}
    />
  );
}
