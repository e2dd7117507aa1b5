import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES } from '#rules/transitions';
import { useConnection } from '@/hooks/useConnection';
import { useDelivery, useNextToVerify } from '@/hooks/useDeliveries';
import type { Verdict } from '@/hooks/useDeliveryDecisions';
import { useFormat } from '@/hooks/useFormat';
import type { Delivery } from '@/types/api';
import { CancelDialog } from '../deliveries/CancelDialog';
import { NeedsConnection } from '../deliveries/NeedsConnection';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { DeliveryBody } from './DeliveryBody';
import { RequestLink } from './RequestLink';
import { ResetDialog } from './ResetDialog';
import { VerdictDialog } from './VerdictDialog';

type Step = Verdict | 'reset';

const STEP_LOOKS = {
  flag: { variant: 'danger', icon: 'flag' },
  verify: { icon: 'check-decagram' },
  reject: { variant: 'danger' },
  accept: { icon: 'check-decagram' },
  reset: { icon: 'lock-open-variant-outline' },
} as const;

function stepsFor({ status, locked }: Delivery): Step[] {
  if (status === 'delivered') return ['flag', 'verify'];
  if (status === 'flagged') return ['reject', 'accept'];
  return status === 'out_for_delivery' && locked ? ['reset'] : [];
}

interface SupervisorDeliveryProps {
  id: string;
  /** The verdict on the delivery before, when the queue opened this one. */
  after?: string;
}

export function SupervisorDelivery({
  id,
  after,
}: SupervisorDeliveryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOnline } = useConnection();
  const query = useDelivery(id);
  const next = useNextToVerify(query.data);
  // Outlasts a change of status, so that a refusal can be read in its dialog.
  const [dialog, setDialog] = useState<Step | 'cancel'>();
  const close = (): void => setDialog(undefined);
  const steps = query.data ? stepsFor(query.data) : [];

  function moveOn(verdict: Verdict): void {
    close();
    if (verdict === 'accept' || verdict === 'reject') return;
    if (next) router.replace(`/deliveries/${next.id}?after=${verdict}`);
    else router.dismissTo('/supervisor/verify');
  }

  function openDialog(delivery: Delivery): ReactElement | undefined {
    if (dialog === 'cancel') return <CancelDialog ids={[id]} onClose={close} />;
    if (dialog === 'reset') return <ResetDialog id={id} onClose={close} />;
    return (
      dialog && (
        <VerdictDialog
          delivery={delivery}
          verdict={dialog}
          onClose={close}
          onGiven={() => moveOn(dialog)}
        />
      )
    );
  }

  const footer = steps.length > 0 && (
    <>
      <NeedsConnection />
      <Row wrap>
        {steps.map((step) => (
          <Button
            key={step}
            grow
            {...STEP_LOOKS[step]}
            label={t(
              step === 'reset'
                ? 'review.reset.action'
                : `review.verdict.${step}.action`,
            )}
            disabled={!isOnline}
            onPress={() => setDialog(step)}
          />
        ))}
      </Row>
    </>
  );

  return (
    <Screen
      title={t('review.delivery')}
      subtitle={query.data && format.name(query.data.shed)}
      onRefresh={query.refresh}
      footer={footer}
    >
      {(after === 'verify' || after === 'flag') && (
        <Notice kind="success" message={t(`review.after.${after}`)} />
      )}
      <QueryView query={query}>
        {(delivery) => (
          <>
            <DeliveryBody delivery={delivery} />
            <RequestLink id={delivery.requestId} />
            {OPEN_STATUSES.includes(delivery.status) && (
              <Button
                variant="danger"
                label={t('deliveries.cancel.confirm', { count: 1 })}
                onPress={() => setDialog('cancel')}
              />
            )}
            {openDialog(delivery)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
