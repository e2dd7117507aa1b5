import type { ReactElement } from 'react';
import type { DirectoryKind } from '#rules/directory';
import {
  type AdminRecords,
  useSaveRecord,
} from '@/hooks/office/useAdminRecords';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { Confirm } from '../../ui/Confirm';
import { Notice } from '../../ui/Notice';
import { SaveProblem } from './SaveProblem';
import { useKind } from './useKind';

interface ActiveDialogProps<Kind extends DirectoryKind> {
  kind: Kind;
  record: AdminRecords[Kind];
  onClose: () => void;
}

/** Deactivates an active record, or brings a deactivated one back. */
export function ActiveDialog<Kind extends DirectoryKind>({
  kind,
  record,
  onClose,
}: ActiveDialogProps<Kind>): ReactElement {
  const { t } = useOfficeTranslation();
  const { labelOf, fields } = useKind(kind);
  const saving = useSaveRecord(kind);
  const change = record.active ? 'deactivate' : 'activate';
  const outdated = fields.find(({ name }) => saving.fields[name]);

  async function confirm(): Promise<void> {
    const body = { active: !record.active };
    if ((await saving.run({ id: record.id, body })).ok) onClose();
  }

  return (
    <Confirm
      visible
      danger={record.active}
      title={labelOf(record)}
      message={t(`directory.${change}.message`)}
      confirmLabel={t(`directory.${change}.action`)}
      busy={saving.isRunning}
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      {outdated ? (
        <Notice
          kind="trouble"
          message={t('directory.activate.outdated', {
            field: t(`directory.field.${outdated.name}`),
          })}
        />
      ) : (
        <SaveProblem error={saving.error} />
      )}
    </Confirm>
  );
}
