import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CHOSEN_CANCEL_REASONS, type ChosenCancelReason } from '#rules/enums';
import { LIMITS } from '#rules/limits';
import { useCancelDeliveries } from '@/hooks/useDeliveryDecisions';
import { ChipGroup } from '../ui/ChipGroup';
import { Confirm } from '../ui/Confirm';
import { TextField } from '../ui/TextField';
import { NeedsConnection } from './NeedsConnection';

interface CancelDialogProps {
  /** Open deliveries, which are cancelled all or none. */
  ids: readonly string[];
  onClose: () => void;
  /** Called before onClose. */
  onCancelled?: () => void;
}

/** Mount it to open it. */
export function CancelDialog({
  ids,
  onClose,
  onCancelled,
}: CancelDialogProps): ReactElement {
  const { t } = useTranslation();
  const cancel = useCancelDeliveries();
  const [reason, setReason] = useState<ChosenCancelReason>();
  const [comment, setComment] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const count = ids.length;

  async function confirm(): Promise<void> {
    setWasTried(true);
    if (!reason) return;
    const result = await cancel.run({
      ids: [...ids],
      reason,
      comment: comment.trim() || undefined,
    });
    if (!result.ok) return;
    onCancelled?.();
    onClose();
  }

  return (
    <Confirm
      visible
      danger
      title={t('deliveries.cancel.title', { count })}
      message={t('deliveries.cancel.message')}
      confirmLabel={t('deliveries.cancel.confirm', { count })}
      closeLabel={t('common.back')}
      busy={cancel.isRunning}
      error={cancel.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      <ChipGroup
        label={t('deliveries.reason')}
        options={CHOSEN_CANCEL_REASONS.map((value) => ({
          value,
          label: t(`status.cancelReason.${value}`),
        }))}
        value={reason}
        onChange={setReason}
        problem={wasTried && !reason ? 'required' : undefined}
      />
      <TextField
        multiline
        optional
        label={t('deliveries.comment')}
        value={comment}
        onChange={setComment}
        problem={cancel.fields.comment}
        limits={{ too_long: LIMITS.noteLength }}
      />
      {!cancel.error && <NeedsConnection />}
    </Confirm>
  );
}
