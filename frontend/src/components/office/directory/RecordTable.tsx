import type { ReactElement } from 'react';
import type { DirectoryKind } from '#rules/directory';
import type { AdminRecords } from '@/hooks/office/useAdminRecords';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { tints } from '@/styles/theme';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Tag } from '../../ui/Tag';
import { type Column, DataTable } from '../DataTable';
import { useKind } from './useKind';

interface RecordTableProps<Kind extends DirectoryKind> {
  kind: Kind;
  records: AdminRecords[Kind][];
  /** Absent for a read-only admin. */
  actions?: Record<'edit' | 'toggle', (record: AdminRecords[Kind]) => void>;
}

export function RecordTable<Kind extends DirectoryKind>({
  kind,
  records,
  actions,
}: RecordTableProps<Kind>): ReactElement {
  const { t } = useOfficeTranslation();
  const { columns, labelOf } = useKind(kind);

  const status: Column<AdminRecords[Kind]> = {
    key: 'status',
    title: t('directory.status'),
    width: actions ? 190 : 130,
    cell: (record) => (
      <Row spread>
        {record.active ? (
          <Tag icon="check" tint={tints.done} label={t('directory.active')} />
        ) : (
          <Tag
            icon="minus"
            tint={tints.closed}
            label={t('directory.inactive')}
          />
        )}
        {actions && (
          <IconButton
            icon={record.active ? 'archive-outline' : 'restore'}
            label={t(
              `directory.${record.active ? 'deactivate' : 'activate'}.named`,
              { name: labelOf(record) },
            )}
            onPress={() => actions.toggle(record)}
          />
        )}
      </Row>
    ),
  };

  return (
    <DataTable
      label={t(`shell.section.${kind}`)}
      columns={[
        ...columns.map((column) => ({
          ...column,
          title: t(`directory.field.${column.key}`),
        })),
        status,
      ]}
      rows={records}
      keyOf={({ id }) => id}
      onOpen={actions?.edit}
    />
  );
}
