import type { Engine } from '../database/engine';
import { sql, type Sql } from '../database/sql';
import type { HoursDto } from './dto/figures.dto';

export interface Wait {
  tenths: number;
  count: number;
}

// In whole tenths of an hour, a half rounding up. Whole numbers sort much faster than ROUND's.
function tenthsBetween(engine: Engine, from: Sql, to: Sql): Sql {
  return sql`((${engine.millisecondsBetween(from, to)} + 180000) ${engine.dividedBy} 360000)`;
}

export const reviewTenths = (engine: Engine): Sql =>
  tenthsBetween(engine, sql`d.deliveredAt`, sql`d.firstReviewedAt`);

export const decisionTenths = (engine: Engine): Sql =>
  tenthsBetween(engine, sql`r.createdAt`, sql`r.decidedAt`);

/** From the number of waits of each length, shortest first. */
export function toHours(waits: Wait[]): HoursDto {
  const count = waits.reduce((sum, wait) => sum + wait.count, 0);
  const atRank = (rank: number): number => {
    let passed = 0;
    return waits.find((wait) => (passed += wait.count) >= rank)?.tenths ?? 0;
  };
  if (count === 0) return { count, median: null, p90: null };
  const middle = (count + 1) / 2;
  return {
    count,
    median:
      Math.round((atRank(Math.floor(middle)) + atRank(Math.ceil(middle))) / 2) /
      10,
    p90: atRank(Math.ceil((count * 9) / 10)) / 10,
  };
}
