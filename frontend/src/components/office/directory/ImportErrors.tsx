import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IMPORT_LIMITS,
  type ImportRowError,
  type SheetProblem,
} from '#rules/directory';
import type { FieldProblem } from '#rules/errors';
import { useFormat } from '@/hooks/useFormat';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { Notice } from '../../ui/Notice';
import { DataTable } from '../DataTable';

export function ImportErrors({
  errors,
}: {
  errors: ImportRowError[];
}): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const format = useFormat();

  function wordingOf({
    problem,
    firstRow,
    usedBy = [],
  }: ImportRowError): string {
    if (problem === 'in_use')
      return usedBy.map((kind) => t(`directory.usedBy.${kind}`)).join(' ');
    return t(
      `directory.problem.${problem as Exclude<SheetProblem, 'in_use'>}`,
      {
        firstRow,
        rows: format.number(IMPORT_LIMITS.rows),
        megabytes: IMPORT_LIMITS.megabytes,
        defaultValue: app(`errors.field.${problem as FieldProblem}`),
      },
    );
  }

  const isCut = errors.length === IMPORT_LIMITS.errorsListed;
  return (
    <>
      <Notice
        kind="trouble"
        title={t('directory.import.refused')}
        message={t(`directory.import.${isCut ? 'correctFirst' : 'correct'}`, {
          listed: errors.length,
        })}
      />
      <DataTable
        label={t('directory.import.problem')}
        rows={errors}
        keyOf={(_, index) => String(index)}
        columns={[
          {
            key: 'row',
            title: t('directory.import.row'),
            width: 70,
            cell: ({ row }) => row,
          },
          {
            key: 'column',
            title: t('directory.import.column'),
            cell: ({ column }) => column,
          },
          {
            key: 'value',
            title: t('directory.import.value'),
            cell: ({ value }) => value,
          },
          {
            key: 'problem',
            title: t('directory.import.problem'),
            width: 360,
            cell: wordingOf,
          },
        ]}
      />
    </>
  );
}
