import { Injectable } from '@nestjs/common';
import { daysInRange } from '#rules/days';
import type { Dimension } from '#rules/figures';
import { monthsIn } from '#rules/periods';
import { Database } from '../database/database';
import { sql, type Sql } from '../database/sql';
import type { BreakdownQuery } from './dto/analytics-input.dto';
import type { BreakdownRowDto } from './dto/figures.dto';
import { scan, type Scope } from './scope';
import { toFigures, totalsQuery, type TotalsRow } from './totals';

type Order = NonNullable<BreakdownQuery['order']>;
type Comparison = (one: BreakdownRowDto, other: BreakdownRowDto) => number;
type NamedRow = TotalsRow &
  Partial<Pick<BreakdownRowDto, 'name' | 'nameGu' | 'category'>>;

const USERS = { columns: sql`n.name`, table: sql`User` };

/** Where each dimension's names are, as `n`. The others are named by their id. */
export const NAMES: Partial<Record<Dimension, { columns: Sql; table: Sql }>> = {
  village: { columns: sql`n.name, n.nameGu`, table: sql`Village` },
  shed: { columns: sql`n.name, n.nameGu`, table: sql`Shed` },
  fodder: {
    columns: sql`n.nameEn AS name, n.nameGu, n.category`,
    table: sql`FodderType`,
  },
  supervisor: USERS,
  vendor: USERS,
};

/** A row with nothing due has no rate, and comes after the best. */
const score = (row: BreakdownRowDto): number =>
  row.rates.onTimeInFull.rate ?? 2;

const byName: Comparison = (one, other) =>
  one.name.localeCompare(other.name, 'en') || (one.id < other.id ? -1 : 1);

const ORDERS: Record<Order, Comparison> = {
  name: byName,
  most: (one, other) =>
    other.kg.received - one.kg.received ||
    other.bundles.received - one.bundles.received ||
    byName(one, other),
  worst: (one, other) =>
    score(one) - score(other) ||
    other.counts.missed - one.counts.missed ||
    byName(one, other),
};

function toRow(row: NamedRow): BreakdownRowDto {
  const { id, name = id, nameGu = null, category } = row;
  return { id, name, nameGu, category, ...toFigures(row) };
}

@Injectable()
export class Breakdowns {
  constructor(private readonly db: Database) {}

  /** Every row that has a delivery. */
  async all(
    scope: Scope,
    by: Dimension,
    order: Order = 'most',
  ): Promise<BreakdownRowDto[]> {
    const names = NAMES[by];
    const totals = totalsQuery(this.db.engine, scope, by);
    const rows = await scan<NamedRow>(
      this.db,
      scope,
      names
        ? sql`SELECT t.*, ${names.columns} FROM (${totals}) t LEFT JOIN ${names.table} n ON n.id = t.id`
        : totals,
    );
    const isDated = by === 'day' || by === 'month';
    return rows.map(toRow).sort(ORDERS[isDated ? 'name' : order]);
  }

  /** Every day or month of the period, empty ones included. */
  async trend(scope: Scope, by: 'day' | 'month'): Promise<BreakdownRowDto[]> {
    const rows = await this.all(scope, by);
    const byId = new Map(rows.map((row) => [row.id, row]));
    const ids =
      by === 'day' ? daysInRange(scope.from, scope.to) : monthsIn(scope);
    return ids.map((id) => byId.get(id) ?? toRow({ id }));
  }
}
