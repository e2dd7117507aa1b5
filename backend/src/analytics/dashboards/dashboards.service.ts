import { Injectable } from '@nestjs/common';
import type { Dimension } from '#rules/figures';
import { monthStart } from '#rules/periods';
import { Clock } from '../../config/clock';
import { Breakdowns } from '../breakdowns.service';
import { DrillDowns } from '../drill-downs.service';
import type {
  DashboardDto,
  InsightsDto,
  ProgrammeDashboardDto,
  SupervisorDashboardDto,
} from '../dto/dashboard.dto';
import type { BreakdownPage } from '../dto/figures.dto';
import { pageOfList } from '../page-of-list';
import type { Scope } from '../scope';
import { asOf, Summaries } from '../summaries.service';
import { ShedDashboard } from './shed-dashboard.service';
import { VendorDashboard } from './vendor-dashboard.service';
import { Workload } from './workload.service';

const FIRST_ROWS = { limit: 10 };
const PROGRAMME_MONTHS = 12;

@Injectable()
export class Dashboards {
  constructor(
    private readonly clock: Clock,
    private readonly breakdowns: Breakdowns,
    private readonly drillDowns: DrillDowns,
    private readonly shed: ShedDashboard,
    private readonly summaries: Summaries,
    private readonly vendor: VendorDashboard,
    private readonly workload: Workload,
  ) {}

  async read(scope: Scope): Promise<DashboardDto> {
    const { role } = scope.caller;
    const common = {
      role,
      asOf: asOf(this.clock),
      today: scope.today,
    };
    switch (role) {
      case 'cowshed':
        return { ...common, shed: await this.shed.read(scope) };
      case 'vendor':
        return { ...common, vendor: await this.vendor.read(scope) };
      case 'supervisor':
        return { ...common, supervisor: await this.supervisor(scope) };
      case 'admin':
        return { ...common, programme: await this.programme(scope) };
    }
  }

  private async supervisor(scope: Scope): Promise<SupervisorDashboardDto> {
    const [needsAction, today, trend, insights] = await Promise.all([
      this.workload.needsAction(scope),
      this.workload.today(scope),
      this.breakdowns.trend(scope, 'day'),
      this.insights(scope),
    ]);
    return { needsAction, today, trend, ...insights };
  }

  private async programme(scope: Scope): Promise<ProgrammeDashboardDto> {
    const from = monthStart(scope.today, 1 - PROGRAMME_MONTHS);
    const [insights, trend, districts, supervisors, warnings] =
      await Promise.all([
        this.insights(scope),
        this.breakdowns.trend({ ...scope, from }, 'month'),
        this.table(scope, 'district', 'most'),
        this.table(scope, 'supervisor', 'worst'),
        this.drillDowns.deliveries(scope, { figure: 'warned', ...FIRST_ROWS }),
      ]);
    return { ...insights, trend, districts, supervisors, warnings };
  }

  private async insights(scope: Scope): Promise<Omit<InsightsDto, 'trend'>> {
    const [summary, villages, fodder, sheds, vendors] = await Promise.all([
      this.summaries.summary(scope),
      this.table(scope, 'village', 'most'),
      this.table(scope, 'fodder', 'most'),
      this.table(scope, 'shed', 'worst'),
      this.table(scope, 'vendor', 'worst'),
    ]);
    return { summary, villages, fodder, sheds, vendors };
  }

  private async table(
    scope: Scope,
    by: Dimension,
    order: 'most' | 'worst',
  ): Promise<BreakdownPage> {
    return pageOfList(await this.breakdowns.all(scope, by, order), FIRST_ROWS);
  }
}
