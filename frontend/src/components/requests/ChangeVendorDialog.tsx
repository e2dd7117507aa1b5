import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeVendor } from '@/hooks/useRequests';
import type { FodderRequest } from '@/types/api';
import { NeedsConnection } from '../deliveries/NeedsConnection';
import { Confirm } from '../ui/Confirm';
import { VendorField } from './VendorField';

interface ChangeVendorDialogProps {
  request: FodderRequest;
  /** How many deliveries would move. */
  count: number;
  onClose: () => void;
}

export function ChangeVendorDialog({
  request,
  count,
  onClose,
}: ChangeVendorDialogProps): ReactElement {
  const { t } = useTranslation();
  const change = useChangeVendor();
  const [vendorId, setVendorId] = useState<string>();
  const [wasTried, setWasTried] = useState(false);

  async function confirm(): Promise<void> {
    setWasTried(true);
    if (!vendorId) return;
    if ((await change.run({ id: request.id, vendorId })).ok) onClose();
  }

  return (
    <Confirm
      visible
      title={t('requests.schedule.changeVendor')}
      message={t('requests.schedule.moving', { count })}
      confirmLabel={t('requests.schedule.changeVendor')}
      busy={change.isRunning}
      error={change.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      <VendorField
        exceptId={request.vendorId}
        value={vendorId}
        problem={wasTried && !vendorId ? 'required' : change.fields.vendorId}
        onChange={setVendorId}
      />
      {!change.error && <NeedsConnection />}
    </Confirm>
  );
}
