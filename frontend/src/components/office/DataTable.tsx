import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface Column<Row> {
  key: string;
  title: string;
  /** Text, or parts of the kit. */
  cell: (row: Row) => ReactNode;
  /** The least width. Spare room is shared out in proportion. */
  width?: number;
  /** Aligned to the right. */
  numeric?: boolean;
}

interface Sort {
  key: string;
  descending: boolean;
  onPress: (key: string) => void;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  keyOf: (row: Row, index: number) => string;
  /** Makes each row's first cell a button. */
  onOpen?: (row: Row) => void;
  /** Makes the headings buttons. The caller sorts the rows. */
  sort?: Sort;
}

const DEFAULT_WIDTH = 130;

/** Scrolls sideways where it does not fit. */
export function DataTable<Row>({
  label,
  columns,
  rows,
  keyOf,
  onOpen,
  sort,
}: DataTableProps<Row>): ReactElement {
  const minWidth = columns.reduce(
    (sum, { width = DEFAULT_WIDTH }) => sum + width,
    0,
  );
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={styles.frame}
      contentContainerStyle={{ width: '100%', minWidth }}
    >
      <View role="table" aria-label={label} style={styles.table}>
        <View role="row" style={styles.head}>
          {columns.map((column) => (
            <Heading key={column.key} column={column} sort={sort} />
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={keyOf(row, rowIndex)} role="row" style={styles.row}>
            {columns.map((column, index) => (
              <Cell
                key={column.key}
                column={column}
                row={row}
                onOpen={index === 0 ? onOpen : undefined}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

function boxOf<Row>({
  width = DEFAULT_WIDTH,
  numeric,
}: Column<Row>): ViewStyle[] {
  return [
    styles.cell,
    { width, flexGrow: width, alignItems: numeric ? 'flex-end' : 'stretch' },
  ];
}

function Heading<Row>({
  column,
  sort,
}: {
  column: Column<Row>;
  sort?: Sort;
}): ReactElement {
  const direction = sort?.descending ? 'descending' : 'ascending';
  const isSorted = sort?.key === column.key;
  const title = (
    <Text
      variant="caption"
      bold
      color={colors.heading}
      style={column.numeric && styles.right}
    >
      {column.title}
    </Text>
  );
  return (
    <View
      role="columnheader"
      aria-sort={isSorted ? direction : undefined}
      style={boxOf(column)}
    >
      {sort ? (
        <Touchable onPress={() => sort.onPress(column.key)} style={styles.sort}>
          {title}
          {isSorted && (
            <Icon
              name={sort.descending ? 'arrow-down' : 'arrow-up'}
              size={16}
            />
          )}
        </Touchable>
      ) : (
        title
      )}
    </View>
  );
}

function Cell<Row>({
  column,
  row,
  onOpen,
}: {
  column: Column<Row>;
  row: Row;
  onOpen?: (row: Row) => void;
}): ReactElement {
  const value = column.cell(row);
  const content =
    typeof value === 'string' || typeof value === 'number' ? (
      <Text
        bold={Boolean(onOpen)}
        color={onOpen && colors.action}
        style={column.numeric && styles.right}
      >
        {value}
      </Text>
    ) : (
      value
    );
  return (
    <View role="cell" style={[boxOf(column), !onOpen && styles.padded]}>
      {onOpen ? (
        <Touchable onPress={() => onOpen(row)} style={styles.open}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  table: { flex: 1 },
  head: { flexDirection: 'row', backgroundColor: colors.chip },
  row: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  cell: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  padded: { paddingVertical: space.xs },
  open: { justifyContent: 'center', paddingVertical: space.xs },
  sort: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  right: { textAlign: 'right' },
});
