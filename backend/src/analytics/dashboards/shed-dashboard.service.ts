import { Injectable } from '@nestjs/common';
import { monthOf, monthStart, previousPeriod, upToToday } from '#rules/periods';
import { visibleTo } from '../../access/visibility';
import { Database } from '../../database/database';
import { sql } from '../../database/sql';
import { DeliveryReader } from '../../deliveries/delivery-reader.service';
import type { DeliveryDto } from '../../deliveries/dto/delivery.dto';
import { Breakdowns } from '../breakdowns.service';
import { countConditions, OPEN } from '../definitions';
import type {
  DayCountsDto,
  RequestCountsDto,
  ShedDashboardDto,
  SupplyDto,
} from '../dto/dashboard.dto';
import { deliveriesIn, deliveriesOf, type Scope } from '../scope';
import { Summaries } from '../summaries.service';

const MONTHS_SHOWN = 6;

@Injectable()
export class ShedDashboard {
  constructor(
    private readonly db: Database,
    private readonly breakdowns: Breakdowns,
    private readonly reader: DeliveryReader,
    private readonly summaries: Summaries,
  ) {}

  async read(scope: Scope): Promise<ShedDashboardDto> {
    const { today } = scope;
    const month = monthOf(today);
    const sameDays = previousPeriod(month, today);
    const [
      nextDelivery,
      requests,
      thisMonth,
      lastMonth,
      calendar,
      months,
      supply,
    ] = await Promise.all([
      this.nextDelivery(scope),
      this.requestCounts(scope),
      this.summaries.figures({ ...scope, ...upToToday(month, today) }),
      this.summaries.figures({ ...scope, ...sameDays }),
      this.calendar({ ...scope, ...month }),
      this.breakdowns.trend(
        { ...scope, from: monthStart(today, 1 - MONTHS_SHOWN), to: month.to },
        'month',
      ),
      this.supply(scope),
    ]);
    return {
      nextDelivery,
      requests,
      thisMonth,
      lastMonth,
      calendar,
      months,
      supply,
    };
  }

  /** One that is on the road comes first, since its code is the one that will be asked for. */
  private async nextDelivery(scope: Scope): Promise<DeliveryDto | null> {
    const next = await this.db.firstRow<{ id: string }>(sql`
      SELECT d.id FROM Delivery d
      WHERE ${deliveriesOf(scope)} AND ${OPEN} AND (d.status <> 'scheduled' OR d.scheduledDate >= ${scope.today})
      ORDER BY d.scheduledDate > ${scope.today}, d.status <> 'out_for_delivery', d.scheduledDate < ${scope.today},
        d.status = 'scheduled', d.scheduledDate, d.id LIMIT 1`);
    if (!next) return null;
    return (await this.reader.byIds(scope.caller, [next.id])).items[0] ?? null;
  }

  private async requestCounts({ caller }: Scope): Promise<RequestCountsDto> {
    const rows = await this.db.rows<{ status: string; count: number }>(sql`
      SELECT r.status, COUNT(*) AS count FROM FodderRequest r WHERE ${visibleTo(caller, 'r')} GROUP BY r.status`);
    const count = (status: keyof RequestCountsDto): number =>
      rows.find((row) => row.status === status)?.count ?? 0;
    return {
      pending: count('pending'),
      approved: count('approved'),
      rejected: count('rejected'),
      completed: count('completed'),
    };
  }

  private calendar(scope: Scope): Promise<DayCountsDto[]> {
    const { arrived, missed, due } = countConditions(scope.today);
    return this.db.rows(sql`
      SELECT d.scheduledDate AS day, COUNT(CASE WHEN ${arrived} THEN 1 END) AS arrived,
        COUNT(CASE WHEN ${missed} THEN 1 END) AS missed, COUNT(CASE WHEN NOT ${due} THEN 1 END) AS coming
      FROM Delivery d WHERE ${deliveriesIn(scope)} AND (${due} OR ${OPEN})
      GROUP BY d.scheduledDate ORDER BY d.scheduledDate`);
  }

  private async supply(scope: Scope): Promise<SupplyDto | null> {
    const last = await this.db.firstRow<SupplyDto>(sql`
      SELECT d.scheduledDate AS lastDay, d.requestId FROM Delivery d
      WHERE ${deliveriesOf(scope)} AND d.status <> 'cancelled' ORDER BY d.scheduledDate DESC, d.id DESC LIMIT 1`);
    return last ?? null;
  }
}
