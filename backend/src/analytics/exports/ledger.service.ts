import { Injectable } from '@nestjs/common';
import { type Day, indiaClock } from '#rules/days';
import type { Period } from '#rules/periods';
import { fromMilli } from '#rules/quantities';
import { warningsIn } from '#rules/warnings';
import { Database } from '../../database/database';
import {
  empty,
  type EpochMs,
  join,
  raw,
  sql,
  type Sql,
} from '../../database/sql';
import { deliveryTables } from '../../deliveries/delivery-rows';
import type { Cell } from '../../http/csv';
import { IN_BUNDLES, quantityTerms, UNIT_FACTOR } from '../definitions';
import { deliveriesIn, hasPlaceFilter, portions, type Scope } from '../scope';
import { shareFromMilli } from '../totals';

type Column = [name: string, value: Sql, present?: (stored: number) => Cell];

export interface Ledger {
  header: string[];
  rowCount: number;
  rows: AsyncIterable<Cell[]>;
}

const ROWS_PER_READ = 300;

const indiaTime = (instant: EpochMs): string =>
  indiaClock(new Date(instant)).toISOString().slice(0, 19).replace('T', ' ');

function columnsOf(scope: Scope): Column[] {
  const portion = hasPlaceFilter(scope) ? sql`p.fraction` : sql`1`;
  const { where, amount } = quantityTerms(scope.today).received;
  const counted = (measure: Sql): Sql =>
    sql`CASE WHEN ${measure} AND ${where} THEN ${amount} * ${UNIT_FACTOR} * ${portion} END`;
  return [
    ['id', sql`d.id`],
    ['day', sql`d.scheduledDate`],
    ['shed_code', sql`s.code`],
    ['shed', sql`s.name`],
    ['shed_gu', sql`s.nameGu`],
    ['villages', sql`v.name`],
    ['villages_gu', sql`v.nameGu`],
    ['fodder', sql`f.nameEn`],
    ['fodder_gu', sql`f.nameGu`],
    ['vendor', sql`u.name`],
    ['vehicle', sql`d.regNumber`],
    ['unit', sql`d.unit`],
    ['ordered', sql`d.quantityMilli`, fromMilli],
    ['received', sql`d.receivedMilli`, fromMilli],
    ['accepted', sql`d.acceptedMilli`, fromMilli],
    ['counted_kg', counted(sql`NOT ${IN_BUNDLES}`), shareFromMilli],
    ['counted_bundles', counted(IN_BUNDLES), shareFromMilli],
    ['status', sql`d.status`],
    ['cancel_reason', sql`d.cancelReason`],
    ['departed_at', sql`d.departedAt`, indiaTime],
    ['delivered_at', sql`d.deliveredAt`, indiaTime],
    ['verified_at', sql`d.verifiedAt`, indiaTime],
    ['cancelled_at', sql`d.cancelledAt`, indiaTime],
    ['verifier', sql`(SELECT name FROM User WHERE id = d.verifiedBy)`],
    ['flag_comment', sql`d.flagComment`],
    ['warnings', sql`d.warningBits`, (bits) => warningsIn(bits).join(' ')],
    ['fodder_photo_id', sql`d.fodderPhotoId`],
    ['bill_photo_id', sql`d.billPhotoId`],
  ];
}

/** Runs of days, each with few enough deliveries to read at once. */
function runsOf(days: { day: Day; count: number }[]): Period[] {
  const runs: (Period & { count: number })[] = [];
  for (const { day, count } of days) {
    const last = runs.at(-1);
    if (last && last.count + count <= ROWS_PER_READ) {
      last.to = day;
      last.count += count;
    } else runs.push({ from: day, to: day, count });
  }
  return runs;
}

/** A row for each delivery, oldest first, read only as fast as it is sent. */
@Injectable()
export class Ledgers {
  constructor(private readonly db: Database) {}

  async open(scope: Scope): Promise<Ledger> {
    const columns = columnsOf(scope);
    const days = await this.db.longRows<{ day: Day; count: number }>(sql`
      SELECT d.scheduledDate AS day, COUNT(*) AS count FROM Delivery d
      WHERE ${deliveriesIn(scope)} GROUP BY d.scheduledDate ORDER BY d.scheduledDate`);
    return {
      header: columns.map(([name]) => name),
      rowCount: days.reduce((sum, { count }) => sum + count, 0),
      rows: this.read(scope, columns, runsOf(days)),
    };
  }

  private async *read(
    scope: Scope,
    columns: Column[],
    runs: Period[],
  ): AsyncIterable<Cell[]> {
    const select = sql`
      SELECT ${join(columns.map(([name, value]) => sql`${value} AS ${raw(name)}`))} FROM ${deliveryTables()}
      ${hasPlaceFilter(scope) ? sql`LEFT JOIN ${portions(scope)} p ON p.setId = d.villageSetId` : empty}`;
    for (const { from, to } of runs) {
      const rows = await this.db.longRows<Record<string, Cell>>(
        sql`${select} WHERE ${deliveriesIn({ ...scope, from, to })} ORDER BY d.scheduledDate, d.id`,
      );
      for (const row of rows) {
        yield columns.map(([name, , present]) => {
          const stored = row[name] ?? null;
          return present && stored !== null ? present(Number(stored)) : stored;
        });
      }
    }
  }
}
