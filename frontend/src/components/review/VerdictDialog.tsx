import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseNumber } from '#rules/digits';
import type { FieldProblems } from '#rules/errors';
import { LIMITS } from '#rules/limits';
import { measuredQuantityProblem } from '#rules/quantities';
import { textProblem } from '#rules/text';
import { useGiveVerdict, type Verdict } from '@/hooks/useDeliveryDecisions';
import { useFormat } from '@/hooks/useFormat';
import type { Delivery } from '@/types/api';
import { NeedsConnection } from '../deliveries/NeedsConnection';
import { Confirm } from '../ui/Confirm';
import { TextField } from '../ui/TextField';
import { ProofWarnings } from './ProofWarnings';

interface VerdictDialogProps {
  delivery: Delivery;
  verdict: Verdict;
  onClose: () => void;
  onGiven: () => void;
}

/** Even a plain Verify asks first: it is final, and the next delivery opens under the same thumb. */
export function VerdictDialog({
  delivery,
  verdict,
  onClose,
  onGiven,
}: VerdictDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const give = useGiveVerdict();
  const [comment, setComment] = useState('');
  const [typedQuantity, setTypedQuantity] = useState('');
  const [wasTried, setWasTried] = useState(false);

  const { id, unit } = delivery;
  const received = format.quantity(delivery.receivedQuantity ?? 0, unit);
  const needsComment = verdict !== 'verify';
  const acceptedQuantity = typedQuantity.trim()
    ? (parseNumber(typedQuantity) ?? NaN)
    : undefined;
  const problems: FieldProblems = {
    comment: needsComment
      ? textProblem(comment, { max: LIMITS.noteLength })
      : undefined,
    acceptedQuantity:
      acceptedQuantity === undefined
        ? undefined
        : measuredQuantityProblem(acceptedQuantity, unit),
  };
  const shown = wasTried ? problems : {};

  async function confirm(): Promise<void> {
    setWasTried(true);
    if (Object.values(problems).some(Boolean)) return;
    const result = await give.run({
      id,
      verdict,
      comment: comment.trim() || undefined,
      acceptedQuantity,
    });
    if (result.ok) onGiven();
  }

  return (
    <Confirm
      visible
      danger={verdict === 'flag' || verdict === 'reject'}
      title={t(`review.verdict.${verdict}.title`)}
      message={t(`review.verdict.${verdict}.message`, {
        received,
        shed: format.name(delivery.shed),
      })}
      confirmLabel={t(`review.verdict.${verdict}.action`)}
      closeLabel={t('common.back')}
      busy={give.isRunning}
      error={give.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      {verdict === 'verify' && <ProofWarnings delivery={delivery} />}
      {verdict === 'accept' && (
        <TextField
          optional
          keypad="decimal"
          label={t('review.acceptedQuantity', { unit: format.unit(unit) })}
          hint={t('review.acceptedHint', { received })}
          value={typedQuantity}
          onChange={setTypedQuantity}
          problem={shown.acceptedQuantity ?? give.fields.acceptedQuantity}
          limits={{ too_small: 0, too_large: LIMITS.quantity }}
        />
      )}
      {needsComment && (
        <TextField
          multiline
          label={t('deliveries.comment')}
          value={comment}
          onChange={setComment}
          problem={shown.comment ?? give.fields.comment}
          limits={{ too_long: LIMITS.noteLength }}
        />
      )}
      {!give.error && <NeedsConnection />}
    </Confirm>
  );
}
