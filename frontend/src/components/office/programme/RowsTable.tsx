import type { ReactElement } from 'react';
import { RowBadges } from '@/components/dashboards/rows/RowBadges';
import { useListWords } from '@/components/dashboards/rows/useListWords';
import { useRowLines } from '@/components/dashboards/rows/useRowLines';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { type AnyRow, isQuantity } from '@/hooks/useRows';
import { space, tints } from '@/styles/theme';
import type { Drill, Selection } from '@/types/analytics';
import { type Column, DataTable } from '../DataTable';

interface RowsTableProps {
  drill: Drill;
  selection: Selection;
  rows: AnyRow[];
}

export function RowsTable({ rows, ...list }: RowsTableProps): ReactElement {
  const { t } = useOfficeTranslation();
  const lists = useListWords();
  const lineOf = useRowLines(list);
  const { figure } = list.drill;
  const isPlaces = !rows.some((row) => 'status' in row);

  function valueTitle(): string {
    if (isPlaces) return t('programme.reach.cattle');
    if (['turnaround', 'approved', 'decided'].includes(figure))
      return t('programme.turnaround.title');
    return lists.name(isQuantity(figure) ? figure : 'ordered');
  }

  const columns: (Column<AnyRow> | false)[] = [
    {
      key: 'name',
      title: t('programme.rows.name'),
      width: 180,
      cell: (row) => lineOf(row).name,
    },
    {
      key: 'when',
      title: t('programme.rows.when'),
      cell: (row) => lineOf(row).when,
    },
    !isPlaces && {
      key: 'about',
      title: t('programme.rows.about'),
      width: 230,
      cell: (row) => lineOf(row).about,
    },
    !isPlaces && {
      key: 'status',
      title: t('programme.rows.status'),
      width: 240,
      cell: (row) => (
        <Stack gap="xs" style={{ paddingVertical: space.xs }}>
          <RowBadges row={row} />
          {lineOf(row).notes.map((note) => (
            <Text key={note} variant="caption" color={tints.waiting.ink}>
              {note}
            </Text>
          ))}
        </Stack>
      ),
    },
    figure !== 'villages' && {
      key: 'value',
      title: valueTitle(),
      numeric: true,
      cell: (row) => <Text bold>{lineOf(row).value}</Text>,
    },
  ];
  return (
    <DataTable
      label={lists.title(list.drill)}
      columns={columns.filter((column) => column !== false)}
      rows={rows}
      keyOf={({ id }) => id}
      onOpen={(row) => lineOf(row).open()}
    />
  );
}
