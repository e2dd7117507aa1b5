import { Injectable } from '@nestjs/common';
import { addDays } from '#rules/days';
import { UNSERVED_DAYS } from '#rules/figures';
import { lastDays, upToToday } from '#rules/periods';
import { visibleTo } from '../access/visibility';
import { Database } from '../database/database';
import type { Engine } from '../database/engine';
import { empty, raw, sql, type Sql } from '../database/sql';
import { OPEN, SERVED } from './definitions';
import type { PlaceDto, ReachDto } from './dto/figures.dto';
import {
  deliveriesIn,
  deliveriesOf,
  everyDeliveryIn,
  hasPlaceFilter,
  isWholeProgramme,
  portions,
  scan,
  type Scope,
  villagesIn,
} from './scope';

type Column = 'shedId' | 'villageSetId';

export interface Reach extends ReachDto {
  /** The cattle, split among a shed's villages as its quantities are. */
  cattleShare: number;
}

/** Nearly every shed of a programme is served within a period's last days. */
const LAST_DAYS = 7;

const byDay = (engine: Engine, column: Column): Sql =>
  engine.usingIndex(`Delivery_${column}_scheduledDate_idx`);

/**
 * A table of each served shed or village set, as `id`, with its `lastServed`.
 * Not a subquery for each: MySQL would read all of that one's history.
 */
function lastServed(engine: Engine, scope: Scope, column: Column): Sql {
  const id = raw(`d.${column}`);
  const grouped = (rows: Sql): Sql =>
    sql`SELECT ${id} AS id, MAX(d.scheduledDate) AS lastServed FROM ${rows} AND ${SERVED} GROUP BY ${id}`;
  const { from } = lastDays(LAST_DAYS, upToToday(scope, scope.today).to);
  const isFiltered = hasPlaceFilter(scope) || scope.fodderTypeId;
  if (!isWholeProgramme(scope) || isFiltered || from <= scope.from)
    return sql`(${grouped(everyDeliveryIn(engine, scope))})`;

  const lately = grouped(everyDeliveryIn(engine, { ...scope, from }));
  const earlier = grouped(sql`
    (SELECT c.id FROM ${raw(column === 'shedId' ? 'Shed' : 'VillageSet')} c EXCEPT SELECT id FROM (${lately}) l) rest
    CROSS JOIN Delivery d ${byDay(engine, column)} ON ${id} = rest.id
    WHERE ${deliveriesIn({ ...scope, to: addDays(from, -1) })}`);
  return sql`(${lately} UNION ALL ${earlier})`;
}

/** Each shed's latest served delivery, as `latest`. */
function reachedSheds(engine: Engine, scope: Scope): Sql {
  return sql`${lastServed(engine, scope, 'shedId')} c JOIN Delivery latest ON latest.id = (
    SELECT MAX(d.id) FROM Delivery d ${byDay(engine, 'shedId')}
    WHERE d.shedId = c.id AND d.scheduledDate = c.lastServed AND ${deliveriesOf(scope)} AND ${SERVED})`;
}

function reachedVillages(engine: Engine, scope: Scope): Sql {
  return sql`
    SELECT v.id, v.name, v.nameGu, NULL AS cattleCount, MAX(t.lastServed) AS lastServed
    FROM ${lastServed(engine, scope, 'villageSetId')} t
      CROSS JOIN VillageSetMember m ON m.setId = t.id JOIN Village v ON v.id = m.villageId
    WHERE ${villagesIn(scope)} GROUP BY v.id, v.name, v.nameGu`;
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
          (SELECT COUNT(*) FROM (${reachedVillages(this.db.engine, scope)}) reached) AS villages
        FROM ${reachedSheds(this.db.engine, scope)}
        ${isSplit ? sql`LEFT JOIN ${portions(scope)} p ON p.setId = latest.villageSetId` : empty}`,
    );
    return reach as Reach;
  }

  reached(scope: Scope, of: 'sheds' | 'villages'): Promise<PlaceDto[]> {
    return scan(
      this.db,
      scope,
      of === 'villages'
        ? sql`${reachedVillages(this.db.engine, scope)} ORDER BY v.name, v.id`
        : sql`
          SELECT s.id, s.name, s.nameGu, latest.cattleCount, latest.scheduledDate AS lastServed
          FROM ${reachedSheds(this.db.engine, scope)} LEFT JOIN Shed s ON s.id = c.id ORDER BY s.name, s.id`,
    );
  }

  /** As of today, whatever the period. Those that have waited longest come first. */
  unserved({ caller, today }: Scope): Promise<PlaceDto[]> {
    const provided = sql`
      SELECT d.shedId FROM Delivery d WHERE ${visibleTo(caller, 'd')}
        AND d.scheduledDate BETWEEN ${lastDays(UNSERVED_DAYS, today).from} AND ${addDays(today, UNSERVED_DAYS)}
        AND CASE WHEN ${OPEN} THEN d.scheduledDate >= ${today} ELSE ${SERVED} END`;
    return this.db.rows(sql`
      SELECT s.id, s.name, s.nameGu, s.cattleCount,
        (SELECT d.scheduledDate FROM Delivery d ${byDay(this.db.engine, 'shedId')}
          WHERE d.shedId = s.id AND ${SERVED} ORDER BY d.shedId DESC, d.scheduledDate DESC LIMIT 1) AS lastServed
      FROM (SELECT s.id FROM Shed s WHERE ${visibleTo(caller, 's', 'id')} AND s.active = 1 EXCEPT ${provided}) unserved
        JOIN Shed s ON s.id = unserved.id
      ORDER BY lastServed, s.name, s.id`);
  }
}
