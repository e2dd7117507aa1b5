import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { Delivery } from '@/types/api';
import { Notice } from '../ui/Notice';

/** What deserves a second look. Only supervisors and admins are sent warnings. */
export function ProofWarnings({
  delivery,
}: {
  delivery: Delivery;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { quantity, receivedQuantity, unit, warnings = [] } = delivery;

  function difference(received: number): string {
    const gap = Math.abs(received - quantity);
    return t(received < quantity ? 'review.less' : 'review.more', {
      gap: format.quantity(gap, unit),
      share: format.percent(gap / quantity),
      ordered: format.quantity(quantity, unit),
    });
  }

  return (
    <>
      {warnings.map((warning) => {
        const words = t(`status.warning.${warning}`);
        return warning === 'quantity_variance' && receivedQuantity !== null ? (
          <Notice
            key={warning}
            kind="warning"
            icon="scale-unbalanced"
            title={words}
            message={difference(receivedQuantity)}
          />
        ) : (
          <Notice key={warning} kind="warning" message={words} />
        );
      })}
    </>
  );
}
