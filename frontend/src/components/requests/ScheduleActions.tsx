import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES } from '#rules/transitions';
import { useToday } from '@/hooks/useToday';
import type { Delivery, FodderRequest } from '@/types/api';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { CancelSeveral } from './CancelSeveral';
import { ChangeVendorDialog } from './ChangeVendorDialog';

interface ScheduleActionsProps {
  request: FodderRequest;
  deliveries: Delivery[];
}

/** What a supervisor can do to an approved request. */
export function ScheduleActions({
  request,
  deliveries,
}: ScheduleActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [dialog, setDialog] = useState<'vendor' | 'cancel'>();
  const close = (): void => setDialog(undefined);
  const open = deliveries.filter(({ status }) =>
    OPEN_STATUSES.includes(status),
  );
  const movable = open.filter(
    (each) => each.status === 'scheduled' && each.scheduledDate >= today,
  );
  if (open.length === 0) return null;

  return (
    <Row wrap>
      {movable.length > 0 && (
        <Button
          grow
          variant="secondary"
          icon="swap-horizontal"
          label={t('requests.schedule.changeVendor')}
          onPress={() => setDialog('vendor')}
        />
      )}
      <Button
        grow
        variant="secondary"
        icon="cancel"
        label={t('requests.schedule.cancel')}
        onPress={() => setDialog('cancel')}
      />
      {dialog === 'vendor' && (
        <ChangeVendorDialog
          request={request}
          count={movable.length}
          onClose={close}
        />
      )}
      {dialog === 'cancel' && <CancelSeveral open={open} onClose={close} />}
    </Row>
  );
}
