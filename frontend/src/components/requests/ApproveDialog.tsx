import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useVendors } from '@/hooks/useJurisdiction';
import { useDecideRequest } from '@/hooks/useRequests';
import { useRequestWords } from '@/hooks/useRequestWords';
import type { FodderRequest } from '@/types/api';
import { NeedsConnection } from '../deliveries/NeedsConnection';
import { Confirm } from '../ui/Confirm';
import { Notice } from '../ui/Notice';
import { PerAnimalWarning } from './PerAnimalWarning';
import { VendorField } from './VendorField';

interface ApproveDialogProps {
  seen: FodderRequest;
  passedCount: number;
  onClose: () => void;
}

export function ApproveDialog({
  seen,
  passedCount,
  onClose,
}: ApproveDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRequestWords();
  const decide = useDecideRequest();
  const vendors = useVendors().data;
  const [chosenId, setChosenId] = useState<string>();
  const vendorId = vendors?.length === 1 ? vendors[0]?.id : chosenId;
  const [wasTried, setWasTried] = useState(false);

  async function approve(): Promise<void> {
    setWasTried(true);
    if (!vendorId) return;
    const { id, version } = seen;
    const decision = { id, version, decision: 'approve', vendorId } as const;
    if ((await decide.run(decision)).ok) onClose();
  }

  return (
    <Confirm
      visible
      title={t('requests.decide.approveTitle')}
      message={`${format.name(seen.fodder)}: ${words.total(seen)}`}
      confirmLabel={t('requests.decide.approve')}
      busy={decide.isRunning}
      error={decide.error}
      onConfirm={() => void approve()}
      onClose={onClose}
    >
      {passedCount > 0 && (
        <Notice
          kind="warning"
          message={t('requests.decide.late', { count: passedCount })}
        />
      )}
      <PerAnimalWarning order={seen} cattle={seen.shed.cattleCount} />
      <VendorField
        value={vendorId}
        problem={wasTried && !vendorId ? 'required' : decide.fields.vendorId}
        onChange={setChosenId}
      />
      {!decide.error && <NeedsConnection />}
    </Confirm>
  );
}
