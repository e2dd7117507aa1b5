import { Injectable } from '@nestjs/common';
import { addDays } from '#rules/days';
import { UNSERVED_DAYS } from '#rules/figures';
import { lastDays } from '#rules/periods';
import { visibleTo } from '../access/visibility';
import { Database } from '../database/database';
import { allOf, empty, sql, type Sql } from '../database/sql';
import { OPEN, servedOn } from './definitions';
import type { PlaceDto, ReachDto } from './dto/figures.dto';
import {
  deliveriesIn,
  deliveriesOf,
  hasPlaceFilter,
  portions,
  scan,
  type Scope,
  villagesIn,
} from './scope';

export interface Reach extends ReachDto {
  /** The cattle, split among a shed's villages as its quantities are. */
  cattleShare: number;
}

/** Its sheds and village sets are quicker to try one by one than to find among its deliveries. */
function isWholeProgramme({
  caller,
  shedId,
  supervisorId,
  vendorId,
}: Scope): boolean {
  return caller.role === 'admin' && !shedId && !supervisorId && !vendorId;
}

/**
 * The latest served delivery whose `column` is `c.id`. MariaDB walks back to
 * the period from today, so it is made to walk the index alone, as `k`.
 */
function latestServed(scope: Scope, column: Sql, wanted: Sql): Sql {
  return sql`(
    SELECT ${wanted} FROM Delivery k CROSS JOIN Delivery d ON d.id = k.id
    WHERE k.${column} = c.id AND k.scheduledDate BETWEEN ${scope.from} AND ${scope.to}
      AND ${deliveriesOf(scope)} AND ${servedOn(scope.today)}
    ORDER BY k.scheduledDate DESC, k.id DESC LIMIT 1)`;
}

/** Each shed's latest served delivery, as `latest`. */
function reachedSheds(scope: Scope): Sql {
  const candidates = isWholeProgramme(scope)
    ? sql`Shed`
    : sql`(SELECT d.shedId AS id FROM Delivery d WHERE ${deliveriesIn(scope)} GROUP BY d.shedId)`;
  return sql`${candidates} c
    JOIN Delivery latest ON latest.id = ${latestServed(scope, sql`shedId`, sql`d.id`)}`;
}

function reachedVillages(scope: Scope): Sql {
  const sets = isWholeProgramme(scope)
    ? sql`
      SELECT c.id, ${latestServed(scope, sql`villageSetId`, sql`d.scheduledDate`)} AS lastServed
      FROM VillageSet c`
    : sql`
      SELECT d.villageSetId AS id, MAX(d.scheduledDate) AS lastServed
      FROM Delivery d WHERE ${deliveriesIn(scope)} AND ${servedOn(scope.today)} GROUP BY d.villageSetId`;
  return sql`
    SELECT v.id, v.name, v.nameGu, NULL AS cattleCount, MAX(t.lastServed) AS lastServed
    FROM (${sets}) t
    JOIN VillageSetMember m ON m.setId = t.id JOIN Village v ON v.id = m.villageId
    WHERE ${villagesIn(scope)}
    GROUP BY v.id, v.name, v.nameGu HAVING MAX(t.lastServed) IS NOT NULL`;
}

/** The sheds and villages that got fodder, and the sheds that go without. */
@Injectable()
export class Places {
  constructor(private readonly db: Database) {}

  async reach(scope: Scope): Promise<Reach> {
    const isSplit = hasPlaceFilter(scope);
    const [reach] = await scan<Reach>(
      this.db,
      scope,
      sql`
        SELECT COUNT(*) AS sheds, COALESCE(SUM(latest.cattleCount), 0) AS cattle,
          COALESCE(SUM(latest.cattleCount ${isSplit ? sql`* p.fraction` : empty}), 0) AS cattleShare,
          (SELECT COUNT(*) FROM (${reachedVillages(scope)}) reached) AS villages
        FROM ${reachedSheds(scope)}
        ${isSplit ? sql`LEFT JOIN ${portions(scope)} p ON p.setId = latest.villageSetId` : empty}`,
    );
    return reach as Reach;
  }

  reached(scope: Scope, of: 'sheds' | 'villages'): Promise<PlaceDto[]> {
    return scan(
      this.db,
      scope,
      of === 'villages'
        ? sql`${reachedVillages(scope)} ORDER BY v.name, v.id`
        : sql`
          SELECT s.id, s.name, s.nameGu, latest.cattleCount, latest.scheduledDate AS lastServed
          FROM ${reachedSheds(scope)} LEFT JOIN Shed s ON s.id = c.id ORDER BY s.name, s.id`,
    );
  }

  /** As of today, whatever the period. Those that have waited longest come first. */
  unserved({ caller, today }: Scope): Promise<PlaceDto[]> {
    const ofShed = sql`FROM Delivery d WHERE d.shedId = s.id`;
    const where = allOf(
      visibleTo(caller, 's', 'id'),
      sql`s.active = 1`,
      sql`NOT EXISTS (SELECT 1 ${ofShed} AND d.scheduledDate BETWEEN ${lastDays(UNSERVED_DAYS, today).from} AND ${today} AND ${servedOn(today)})`,
      sql`NOT EXISTS (SELECT 1 ${ofShed} AND d.scheduledDate BETWEEN ${today} AND ${addDays(today, UNSERVED_DAYS)} AND ${OPEN})`,
    );
    return this.db.rows(sql`
      SELECT s.id, s.name, s.nameGu, s.cattleCount,
        (SELECT d.scheduledDate ${ofShed} AND ${servedOn(today)} ORDER BY d.scheduledDate DESC LIMIT 1) AS lastServed
      FROM Shed s WHERE ${where} ORDER BY lastServed, s.name, s.id`);
  }
}
