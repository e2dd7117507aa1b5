import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deliveryDates } from '#rules/schedule';
import { useToday } from '@/hooks/useToday';
import type { FodderRequest } from '@/types/api';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ApproveDialog } from './ApproveDialog';
import { ChangesDialog } from './ChangesDialog';
import { RejectDialog } from './RejectDialog';

/** A decision names the version that was seen. A newer one must be read first. */
export function DecisionActions({
  request,
}: {
  request: FodderRequest;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [seen, setSeen] = useState(request);
  const [chosen, setChosen] = useState<'approve' | 'reject'>();
  const [reason, setReason] = useState('');
  const close = (): void => setChosen(undefined);

  const dialog = request.version > seen.version ? 'changes' : chosen;
  const dates = deliveryDates(request);
  const passedCount = dates.filter((day) => day < today).length;
  const canApprove = passedCount < dates.length;

  return (
    <>
      {!canApprove && (
        <Notice kind="warning" message={t('errors.api.all_dates_passed')} />
      )}
      <Row>
        <Button
          grow
          variant="secondary"
          icon="close"
          label={t('requests.decide.reject')}
          onPress={() => setChosen('reject')}
        />
        {canApprove && (
          <Button
            grow
            icon="check"
            label={t('requests.decide.approve')}
            onPress={() => setChosen('approve')}
          />
        )}
      </Row>
      {dialog === 'approve' && canApprove && (
        <ApproveDialog seen={seen} passedCount={passedCount} onClose={close} />
      )}
      {dialog === 'reject' && (
        <RejectDialog
          seen={seen}
          reason={reason}
          onReasonChange={setReason}
          onClose={close}
        />
      )}
      {dialog === 'changes' && (
        <ChangesDialog
          before={seen}
          now={request}
          onClose={() => {
            setSeen(request);
            close();
          }}
        />
      )}
    </>
  );
}
