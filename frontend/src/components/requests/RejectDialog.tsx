import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits';
import { reasonProblem } from '#rules/requests';
import { useDecideRequest } from '@/hooks/useRequests';
import type { FodderRequest } from '@/types/api';
import { useRequestWords } from '@/hooks/useRequestWords';
import { NeedsConnection } from '../deliveries/NeedsConnection';
import { ChipGroup } from '../ui/ChipGroup';
import { Confirm } from '../ui/Confirm';
import { TextField } from '../ui/TextField';

interface RejectDialogProps {
  seen: FodderRequest;
  /** Held by the caller, so that it outlasts the dialog. */
  reason: string;
  onReasonChange: (reason: string) => void;
  onClose: () => void;
}

export function RejectDialog({
  seen,
  reason,
  onReasonChange,
  onClose,
}: RejectDialogProps): ReactElement {
  const { t } = useTranslation();
  const { commonReasons } = useRequestWords();
  const decide = useDecideRequest();
  const [wasTried, setWasTried] = useState(false);
  const problem = reasonProblem(reason);

  async function reject(): Promise<void> {
    setWasTried(true);
    if (problem) return;
    const { id, version } = seen;
    const decision = { id, version, decision: 'reject', reason } as const;
    if ((await decide.run(decision)).ok) onClose();
  }

  return (
    <Confirm
      danger
      visible
      title={t('requests.decide.rejectTitle')}
      confirmLabel={t('requests.decide.reject')}
      busy={decide.isRunning}
      error={decide.error}
      onConfirm={() => void reject()}
      onClose={onClose}
    >
      <ChipGroup
        hideLabel
        label={t('requests.decide.commonReasons')}
        options={commonReasons.map((label) => ({ value: label, label }))}
        value={reason}
        onChange={onReasonChange}
      />
      <TextField
        multiline
        label={t('requests.decide.reason')}
        hint={t('requests.decide.reasonHint')}
        value={reason}
        problem={wasTried ? (problem ?? decide.fields.reason) : undefined}
        limits={{
          too_short: LIMITS.reasonMinLength,
          too_long: LIMITS.noteLength,
        }}
        onChange={onReasonChange}
      />
      {!decide.error && <NeedsConnection />}
    </Confirm>
  );
}
