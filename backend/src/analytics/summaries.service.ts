import { Injectable } from '@nestjs/common';
import { lengthOf, previousPeriod, upToToday } from '#rules/periods';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { sql, type Sql } from '../database/sql';
import { APPROVED, HAS_TURNAROUND } from './definitions';
import type {
  HoursDto,
  PeriodFiguresDto,
  PeriodSummaryDto,
  RateDto,
  SummaryDto,
} from './dto/figures.dto';
import { Places } from './places.service';
import { decisionsIn, everyDeliveryIn, scan, type Scope } from './scope';
import { rateOf, toFigures, totalsQuery, type TotalsRow } from './totals';
import { decisionTenths, reviewTenths, toHours, type Wait } from './turnaround';

const AS_OF_STEP_MS = 5 * 60_000;

/** Rounded down, so that figures which have not changed can be answered with a 304. */
export function asOf(clock: Clock): string {
  const now = clock.now().getTime();
  return new Date(now - (now % AS_OF_STEP_MS)).toISOString();
}

export function previousOf(scope: Scope): Scope {
  return { ...scope, ...previousPeriod(scope, scope.today) };
}

@Injectable()
export class Summaries {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly places: Places,
  ) {}

  async summary(scope: Scope): Promise<SummaryDto> {
    const { engine } = this.db;
    // Scans take turns, so the longest is asked for first.
    const [review, current, previous, decision] = await Promise.all([
      this.hours(
        scope,
        reviewTenths(engine),
        sql`${everyDeliveryIn(engine, scope)} AND ${HAS_TURNAROUND}`,
      ),
      this.ofPeriod(scope),
      this.ofPeriod(previousOf(scope)),
      this.hours(
        scope,
        decisionTenths(engine),
        sql`FodderRequest r WHERE ${decisionsIn(scope)}`,
      ),
    ]);
    return {
      asOf: asOf(this.clock),
      ...current,
      turnaround: { decision, review },
      previous,
    };
  }

  async figures(scope: Scope): Promise<PeriodFiguresDto> {
    const [row] = await scan<TotalsRow>(
      this.db,
      scope,
      totalsQuery(this.db.engine, scope),
    );
    return { from: scope.from, to: scope.to, ...toFigures(row) };
  }

  private async ofPeriod(scope: Scope): Promise<PeriodSummaryDto> {
    const [figures, { cattleShare, ...reach }, approval] = await Promise.all([
      this.figures(scope),
      this.places.reach(scope),
      this.approval(scope),
    ]);
    const animalDays = cattleShare * lengthOf(upToToday(scope, scope.today));
    return {
      ...figures,
      reach,
      approval,
      kgPerAnimal: {
        dry: rateOf(figures.kg.dry, animalDays).rate,
        green: rateOf(figures.kg.green, animalDays).rate,
        partial: figures.bundles.received > 0,
      },
    };
  }

  private async approval(scope: Scope): Promise<RateDto> {
    const [row] = await scan<{ approved: number; decided: number }>(
      this.db,
      scope,
      sql`
        SELECT COUNT(CASE WHEN ${APPROVED} THEN 1 END) AS approved, COUNT(*) AS decided
        FROM FodderRequest r WHERE ${decisionsIn(scope)}`,
    );
    return rateOf(row?.approved ?? 0, row?.decided ?? 0);
  }

  private async hours(scope: Scope, tenths: Sql, rows: Sql): Promise<HoursDto> {
    return toHours(
      await scan<Wait>(
        this.db,
        scope,
        sql`SELECT ${tenths} AS tenths, COUNT(*) AS count FROM ${rows} GROUP BY 1 ORDER BY 1`,
      ),
    );
  }
}
