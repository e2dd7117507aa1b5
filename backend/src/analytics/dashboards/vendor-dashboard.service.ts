import { Injectable } from '@nestjs/common';
import { addDays, type Day, daysInRange } from '#rules/days';
import { Database } from '../../database/database';
import { sql, type Sql } from '../../database/sql';
import { LAST_DAY_CHOSEN } from '../../directory/vehicles.service';
import { Breakdowns } from '../breakdowns.service';
import { AMOUNTS, IN_BUNDLES, UNIT_FACTOR } from '../definitions';
import type {
  DayFodderLoadDto,
  FodderLoadDto,
  LoadVehicleDto,
  VendorDashboardDto,
} from '../dto/dashboard.dto';
import { deliveriesIn, type Scope } from '../scope';
import { previousOf, Summaries } from '../summaries.service';
import { shareFromMilli } from '../totals';
import { Workload } from './workload.service';

/** Its quantities are in thousandths. */
type LoadRow = FodderLoadDto & { day: Day };

function loadOn(day: Day, week: LoadRow[]): DayFodderLoadDto {
  const rows = week.filter((row) => row.day === day);
  const sum = (key: 'deliveries' | 'kg' | 'bundles'): number =>
    rows.reduce((total, row) => total + row[key], 0);
  return {
    day,
    deliveries: sum('deliveries'),
    kg: shareFromMilli(sum('kg')),
    bundles: shareFromMilli(sum('bundles')),
    fodder: rows.map(
      ({ id, name, nameGu, category, deliveries, kg, bundles }) => ({
        id,
        name,
        nameGu,
        category,
        deliveries,
        kg: shareFromMilli(kg),
        bundles: shareFromMilli(bundles),
      }),
    ),
  };
}

@Injectable()
export class VendorDashboard {
  constructor(
    private readonly db: Database,
    private readonly breakdowns: Breakdowns,
    private readonly summaries: Summaries,
    private readonly workload: Workload,
  ) {}

  async read(scope: Scope): Promise<VendorDashboardDto> {
    const week = { from: scope.today, to: addDays(scope.today, 6) };
    const [today, loads, vehicle, locked, flagged, recent, previous, trend] =
      await Promise.all([
        this.workload.today(scope),
        this.loads({ ...scope, ...week }),
        this.vehicle(scope),
        this.workload.queue(scope, 'locked'),
        this.workload.queue(scope, 'flagged'),
        this.summaries.figures(scope),
        this.summaries.figures(previousOf(scope)),
        this.breakdowns.trend(scope, 'day'),
      ]);
    return {
      today,
      todayLoad: loadOn(scope.today, loads),
      tomorrowLoad: loadOn(addDays(scope.today, 1), loads),
      vehicle,
      locked,
      flagged,
      week: daysInRange(week.from, week.to).map((day) => {
        const { deliveries, kg, bundles } = loadOn(day, loads);
        return { day, deliveries, kg, bundles };
      }),
      recent,
      previous,
      trend,
    };
  }

  private loads(scope: Scope): Promise<LoadRow[]> {
    const ordered = (where: Sql): Sql =>
      sql`SUM(CASE WHEN ${where} THEN ${AMOUNTS.ordered} * ${UNIT_FACTOR} ELSE 0 END)`;
    return this.db.rows(sql`
      SELECT d.scheduledDate AS day, f.id, f.nameEn AS name, f.nameGu, f.category, COUNT(*) AS deliveries,
        ${ordered(sql`NOT ${IN_BUNDLES}`)} AS kg, ${ordered(IN_BUNDLES)} AS bundles
      FROM Delivery d LEFT JOIN FodderType f ON f.id = d.fodderTypeId
      WHERE ${deliveriesIn(scope)} AND d.status <> 'cancelled'
      GROUP BY d.scheduledDate, f.id, f.nameEn, f.nameGu, f.category ORDER BY kg DESC, f.id`);
  }

  private async vehicle({
    caller,
    today,
  }: Scope): Promise<LoadVehicleDto | null> {
    const row = await this.db.firstRow<
      LoadVehicleDto & { lastDay: Day | null }
    >(sql`
      SELECT v.id, v.regNumber, v.capacityKg, ${LAST_DAY_CHOSEN} AS lastDay
      FROM Vehicle v WHERE v.vendorId = ${caller.id} AND v.active = 1 ORDER BY lastDay DESC, v.capacityKg DESC, v.id LIMIT 1`);
    if (!row) return null;
    const { lastDay, ...vehicle } = row;
    return { ...vehicle, chosenToday: lastDay === today };
  }
}
