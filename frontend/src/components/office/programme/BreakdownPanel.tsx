import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FILTER_OF, formatRate, RATES } from '#rules/figures';
import { Panel } from '@/components/dashboards/parts/Panel';
import { Ranked } from '@/components/dashboards/parts/Ranked';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Row, Stack } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type Order, useRanking } from '@/hooks/useFigures';
import { amountsOf, mainMeasure, useFigureWords } from '@/hooks/useFigureWords';
import { useFormat } from '@/hooks/useFormat';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useOpenRows } from '@/hooks/useSelection';
import type {
  BreakdownRow,
  Drill,
  FilterDimension,
  Filters,
  Selection,
} from '@/types/analytics';
import { type Column, DataTable } from '../DataTable';

const TABLES = [
  'district',
  'village',
  'shed',
  'supervisor',
  'vendor',
  'fodder',
] as const;
const ORDERS = ['worst', 'most'] as const;

interface BreakdownPanelProps {
  selection: Selection;
  onFilter: (filters: Filters) => void;
}

interface Cell extends Pick<Drill, 'figure' | 'measure'> {
  value: string;
  detail?: string;
}

function useColumns(
  selection: Selection,
  by: FilterDimension,
): Column<BreakdownRow>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useFigureWords();
  const openRows = useOpenRows();

  const column = (
    title: string,
    width: number,
    cellOf: (row: BreakdownRow) => Cell,
  ): Column<BreakdownRow> => ({
    key: title,
    title,
    width,
    numeric: true,
    cell: (row) => {
      const { value, detail, ...drill } = cellOf(row);
      return (
        <Touchable
          aria-label={`${format.name(row)}, ${title}, ${value}`}
          onPress={() =>
            openRows({ ...selection, [FILTER_OF[by]]: row.id, ...drill })
          }
          style={styles.cell}
        >
          <Text bold>{value}</Text>
          {detail ? (
            <Text variant="caption" style={styles.right}>
              {detail}
            </Text>
          ) : null}
        </Touchable>
      );
    },
  });

  const quantity = (figure: 'received' | 'verified'): Column<BreakdownRow> =>
    column(words.name(figure), 130, (row) => {
      const amounts = amountsOf(row, figure);
      const measure = mainMeasure(amounts);
      return {
        figure,
        value: words.amount(amounts[measure], measure),
        detail:
          amounts.kg && amounts.bundles
            ? `+ ${words.amount(amounts.bundles, 'bundles')}`
            : undefined,
      };
    });

  const rate = (name: keyof typeof RATES): Column<BreakdownRow> =>
    column(
      words.name(`${name}Rate`),
      name === 'flag' ? 110 : 145,
      ({ rates }) => ({
        figure: RATES[name][0],
        value: formatRate(rates[name].rate),
        detail: words.outOf(rates[name].count, rates[name].of),
      }),
    );

  return [
    {
      key: 'name',
      title: t(`analytics.dimension.${by}`),
      width: 150,
      cell: (row) => format.name(row),
    },
    quantity('received'),
    quantity('verified'),
    rate('onTimeInFull'),
    column(words.name('fillRate'), 180, (row) => {
      const measure = mainMeasure(amountsOf(row, 'dueOrdered'));
      const { fillRate, filled, dueOrdered } = row[measure];
      return {
        figure: 'filled',
        measure,
        value: formatRate(fillRate),
        detail: words.outOf(filled, dueOrdered),
      };
    }),
    column(words.name('missed'), 90, ({ counts }) => ({
      figure: 'missed',
      value: format.number(counts.missed),
    })),
    rate('flag'),
  ];
}

function Table({
  selection,
  onFilter,
  by,
  order,
}: BreakdownPanelProps & { by: FilterDimension; order: Order }): ReactElement {
  const { t } = useTranslation();
  const columns = useColumns(selection, by);
  const ranking = useRanking(selection, by, order, { first: 8 });
  return (
    <Ranked ranking={ranking}>
      {(rows) => (
        <DataTable
          label={t(`analytics.dimension.${by}`)}
          columns={columns}
          rows={rows}
          keyOf={({ id }) => id}
          onOpen={({ id }) => onFilter({ [FILTER_OF[by]]: id })}
        />
      )}
    </Ranked>
  );
}

export function BreakdownPanel(props: BreakdownPanelProps): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: appText } = useTranslation();
  const words = useFigureWords();
  const [by, setBy] = useState<FilterDimension>('district');
  const [order, setOrder] = useState<Order>('worst');
  return (
    <Panel
      title={t('programme.tables.title')}
      subtitle={t('programme.tables.subtitle')}
      explanation={t('programme.tables.explanation')}
    >
      <Row spread wrap>
        <Stack style={styles.shrink}>
          <ChipGroup
            hideLabel
            label={t('programme.tables.title')}
            options={TABLES.map((value) => ({
              value,
              label: appText(`analytics.dimension.${value}`),
            }))}
            value={by}
            onChange={setBy}
          />
        </Stack>
        <Stack style={styles.order}>
          <Segmented
            label={t('programme.tables.order')}
            options={ORDERS.map((value) => ({
              value,
              label: t(`programme.tables.${value}`),
            }))}
            value={order}
            onChange={setOrder}
          />
        </Stack>
      </Row>
      <Table key={by} {...props} by={by} order={order} />
      {(by === 'village' || by === 'district') && (
        <Text variant="caption">{words.explanation('sharedShed')}</Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  order: { flexBasis: 270, flexShrink: 1 },
  right: { textAlign: 'right' },
  shrink: { flexShrink: 1 },
  cell: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
