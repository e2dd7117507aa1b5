import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type RequestFields, requestsOverlap } from '#rules/requests';
import { useOpenRequests, useOwnShed } from '@/hooks/useOwnShed';
import { useQueuedRequests } from '@/hooks/useQueuedRequests';
import { useRequestWords } from '@/hooks/useRequestWords';
import { Notice } from '../ui/Notice';
import { PerAnimalWarning } from './PerAnimalWarning';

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
      {cattle !== undefined && (
        <PerAnimalWarning order={fields} cattle={cattle} />
      )}
    </>
  );
}
