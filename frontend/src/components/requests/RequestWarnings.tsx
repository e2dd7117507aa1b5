import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits';
import {
  isTooMuchPerAnimal,
  type RequestFields,
  requestsOverlap,
} from '#rules/requests';
import { useOpenRequests, useOwnShed } from '@/hooks/useOwnShed';
import { useQueuedRequests } from '@/hooks/useQueuedRequests';
import { useRequestWords } from '@/hooks/useRequestWords';
import { Notice } from '../ui/Notice';

interface RequestWarningsProps {
  fields: RequestFields;
  /** The request that is being edited, which cannot overlap itself. */
  editedId?: string;
}

/** Neither warning blocks. */
export function RequestWarnings({
  fields,
  editedId,
}: RequestWarningsProps): ReactElement {
  const { t } = useTranslation();
  const words = useRequestWords();
  const cattle = useOwnShed().data?.cattleCount;
  const overlapping = [
    ...useOpenRequests().filter(({ id }) => id !== editedId),
    ...useQueuedRequests()
      .filter(({ state }) => state === 'waiting')
      .map(({ body }) => body),
  ].find((other) => requestsOverlap(fields, other));
  const isTooMuch =
    cattle !== undefined &&
    isTooMuchPerAnimal(fields.quantity, fields.unit, cattle);

  return (
    <>
      {overlapping && (
        <Notice
          kind="warning"
          message={t('requests.form.overlap', {
            period: words.period(overlapping),
          })}
        />
      )}
      {isTooMuch && (
        <Notice
          kind="warning"
          message={t('requests.form.tooMuch', {
            limit: LIMITS.kgPerAnimalWarning,
            cattle,
          })}
        />
      )}
    </>
  );
}
