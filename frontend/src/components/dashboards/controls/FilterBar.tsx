import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { FILTER_OF } from '#rules/figures';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Dialog } from '@/components/ui/Dialog';
import { Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAllRows } from '@/hooks/useFigures';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import type {
  BreakdownRow,
  FilterDimension,
  Filters,
  Selection,
} from '@/types/analytics';
import { Nothing } from '../parts/Ranked';
import {
  activeFilters,
  FILTER_DIMENSIONS,
  useFilterLabel,
} from './useFilterLabel';

const SHOWN_MATCHES = 40;
/** The list keeps its height, so that the dialog stays still during a search. */
const LIST_HEIGHT = 220;

interface FilterBarProps {
  selection: Selection;
  onChange: (filters: Filters) => void;
}

function FilterDialog({
  selection,
  onChange,
  onClose,
}: FilterBarProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useSession().user?.role === 'admin';
  const [by, setBy] = useState<FilterDimension>('village');
  const [search, setSearch] = useState('');
  const query = useAllRows(
    { ...selection, [FILTER_OF[by]]: undefined },
    by,
    'name',
  );

  function matchesIn(rows: BreakdownRow[]): ReactElement {
    const wanted = search.trim().toLowerCase();
    const matches = rows.filter(({ name, nameGu }) =>
      `${name}\n${nameGu ?? ''}`.toLowerCase().includes(wanted),
    );
    if (matches.length === 0)
      return <Nothing message={t('analytics.filter.noMatch')} />;
    return (
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled">
        {matches.slice(0, SHOWN_MATCHES).map((row) => (
          <ListRow
            key={row.id}
            title={format.name(row)}
            onPress={() => {
              onClose();
              onChange({ [FILTER_OF[by]]: row.id });
            }}
          />
        ))}
        {matches.length > SHOWN_MATCHES && (
          <Text variant="caption">
            {t('analytics.filter.more', {
              number: format.number(matches.length - SHOWN_MATCHES),
            })}
          </Text>
        )}
      </ScrollView>
    );
  }

  return (
    <Dialog visible title={t('analytics.filter.title')} onClose={onClose}>
      <ChipGroup
        hideLabel
        label={t('analytics.filter.title')}
        options={FILTER_DIMENSIONS.filter(
          (value) => isAdmin || value !== 'supervisor',
        ).map((value) => ({ value, label: t(`analytics.dimension.${value}`) }))}
        value={by}
        onChange={(chosen) => {
          setBy(chosen);
          setSearch('');
        }}
      />
      <TextField
        label={t('analytics.filter.search')}
        value={search}
        onChange={setSearch}
        autoCorrect={false}
      />
      <Stack style={{ height: LIST_HEIGHT }}>
        <QueryView query={query} hideOfflineTag>
          {matchesIn}
        </QueryView>
      </Stack>
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

function FilterChip({
  selection,
  onChange,
  by,
}: FilterBarProps & { by: FilterDimension }): ReactElement {
  return (
    <Chip
      selected
      role="checkbox"
      icon="close"
      label={useFilterLabel(selection, by)}
      onPress={() => onChange({ [FILTER_OF[by]]: undefined })}
    />
  );
}

/** Goes in a wrapping Row. */
export function FilterBar(props: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="filter-variant"
        label={t('analytics.filter.title')}
        onPress={() => setIsOpen(true)}
      />
      {activeFilters(props.selection).map((by) => (
        <FilterChip key={by} by={by} {...props} />
      ))}
      {isOpen && <FilterDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
