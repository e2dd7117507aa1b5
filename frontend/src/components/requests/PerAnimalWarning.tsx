import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits';
import { isTooMuchPerAnimal, type RequestFields } from '#rules/requests';
import { Notice } from '../ui/Notice';

interface PerAnimalWarningProps {
  order: Pick<RequestFields, 'quantity' | 'unit'>;
  cattle: number;
}

export function PerAnimalWarning({
  order,
  cattle,
}: PerAnimalWarningProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isTooMuchPerAnimal(order.quantity, order.unit, cattle)) return null;
  return (
    <Notice
      kind="warning"
      message={t('requests.form.tooMuch', {
        limit: LIMITS.kgPerAnimalWarning,
        cattle,
      })}
    />
  );
}
