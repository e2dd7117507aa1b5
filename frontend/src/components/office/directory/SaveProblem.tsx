import type { ReactElement } from 'react';
import type { Dependant } from '#rules/directory';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import type { ApiError } from '@/services/api/errors';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Notice } from '../../ui/Notice';

/** Like ErrorNotice, and it says what still needs a record. */
export function SaveProblem({
  error,
}: {
  error: ApiError | null;
}): ReactElement {
  const { t } = useOfficeTranslation();
  if (error?.code !== 'in_use') return <ErrorNotice error={error} />;
  const { usedBy } = error.body as { usedBy: Dependant[] };
  return (
    <Notice
      kind="trouble"
      message={usedBy.map((kind) => t(`directory.usedBy.${kind}`)).join(' ')}
    />
  );
}
