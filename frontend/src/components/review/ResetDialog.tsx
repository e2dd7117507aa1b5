import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits';
import { useResetCode } from '@/hooks/useDeliveryDecisions';
import { NeedsConnection } from '../deliveries/NeedsConnection';
import { Confirm } from '../ui/Confirm';

interface ResetDialogProps {
  id: string;
  onClose: () => void;
}

export function ResetDialog({ id, onClose }: ResetDialogProps): ReactElement {
  const { t } = useTranslation();
  const reset = useResetCode();
  return (
    <Confirm
      visible
      title={t('review.reset.title')}
      message={t('review.reset.message', { tries: LIMITS.codeAttempts })}
      confirmLabel={t('review.reset.action')}
      closeLabel={t('common.back')}
      busy={reset.isRunning}
      error={reset.error}
      onConfirm={() => void reset.run(id).then(({ ok }) => ok && onClose())}
      onClose={onClose}
    >
      {!reset.error && <NeedsConnection />}
    </Confirm>
  );
}
