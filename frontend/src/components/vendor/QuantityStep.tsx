import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProblem } from '#rules/errors';
import { LIMITS } from '#rules/limits';
import { hasVariance } from '#rules/quantities';
import { useFormat } from '@/hooks/useFormat';
import type { Delivery } from '@/types/api';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { StepCard } from './StepCard';

interface QuantityStepProps {
  delivery: Delivery;
  typed: string;
  /** What was typed, if it can be sent. */
  received: number | null;
  problem?: FieldProblem;
  onChange: (typed: string) => void;
}

/** Starts empty: the ordered amount is one tap away, but never assumed. */
export function QuantityStep({
  delivery: { quantity, unit },
  typed,
  received,
  problem,
  onChange,
}: QuantityStepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const ordered = format.quantity(quantity, unit);
  return (
    <StepCard
      number={2}
      title={t('proof.quantity.title')}
      isDone={received !== null}
    >
      <TextField
        label={t('proof.quantity.label', { unit: format.unit(unit) })}
        keypad="decimal"
        value={typed}
        onChange={onChange}
        problem={problem}
        limits={{ too_small: 0, too_large: LIMITS.quantity }}
      />
      {received !== null && hasVariance(quantity, received) && (
        <Notice
          kind="warning"
          message={t('proof.quantity.differs', { ordered })}
        />
      )}
      {received !== quantity && (
        <Button
          variant="secondary"
          label={t('proof.quantity.all', { ordered })}
          onPress={() => onChange(String(quantity))}
        />
      )}
    </StepCard>
  );
}
