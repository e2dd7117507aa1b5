import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row, Stack } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Rows } from '@/hooks/useRows';
import { tints } from '@/styles/theme';
import type { FilterDimension, ListName, Selection } from '@/types/analytics';
import { activeFilters, useFilterLabel } from '../controls/useFilterLabel';
import { useListWords } from './useListWords';

/** Lists that belong together, such as both sides of a rate. */
const FAMILIES: ListName[][] = [
  ['onTime', 'onTimeInFull', 'missed', 'due', 'excused'],
  ['filled', 'dueOrdered'],
  ['varied', 'arrived'],
  ['everFlagged', 'reviewed'],
  ['approved', 'decided'],
  ['sheds', 'villages'],
];

function FilterTag(props: {
  selection: Selection;
  by: FilterDimension;
}): ReactElement {
  const label = useFilterLabel(props.selection, props.by);
  return <Tag icon="filter-variant" tint={tints.closed} label={label} />;
}

/** The total that the rows add up to, and what it means. */
export function RowsSummary({ rows }: { rows: Rows }): ReactElement {
  const { t } = useTranslation();
  const lists = useListWords();
  const { drill, selection, total } = rows;
  const family = FAMILIES.find((names) => names.includes(drill.figure));
  const filters = activeFilters(selection);
  return (
    <>
      {family && (
        <ChipGroup
          hideLabel
          label={t('analytics.rows.related')}
          options={family.map((value) => ({ value, label: lists.name(value) }))}
          value={drill.figure}
          onChange={(figure) => router.setParams({ figure })}
        />
      )}
      <Card role="region" aria-label={t('analytics.rows.total')}>
        <Stack gap="xs">
          <Text variant="caption" bold>
            {t('analytics.rows.total')}
          </Text>
          <Text variant="title">{total ?? '–'}</Text>
          {!drill.status && (
            <Text variant="caption">{lists.explanation(drill.figure)}</Text>
          )}
        </Stack>
        {filters.length > 0 && (
          <Row wrap>
            {filters.map((by) => (
              <FilterTag key={by} by={by} selection={selection} />
            ))}
          </Row>
        )}
      </Card>
    </>
  );
}
