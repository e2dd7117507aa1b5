import { Controller, Get, Query } from '@nestjs/common';
import { ROLES } from '#rules/enums';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
import { Clock } from '../config/clock';
import { PageQuery } from '../http/page.dto';
import { Breakdowns } from './breakdowns.service';
import { Dashboards } from './dashboards/dashboards.service';
import { DrillDowns } from './drill-downs.service';
import {
  BreakdownQuery,
  FigureDeliveriesQuery,
  FigureRequestsQuery,
  FiguresQuery,
  ReachQuery,
} from './dto/analytics-input.dto';
import { DashboardDto } from './dto/dashboard.dto';
import {
  BreakdownPage,
  FigureDeliveryPage,
  FigureRequestPage,
  PlacePage,
  SummaryDto,
} from './dto/figures.dto';
import { pageOfList } from './page-of-list';
import { Places } from './places.service';
import { type Scope, scopeOf } from './scope';
import { Summaries } from './summaries.service';

@Controller('analytics')
export class AnalyticsController {
  constructor(
    private readonly clock: Clock,
    private readonly breakdowns: Breakdowns,
    private readonly dashboards: Dashboards,
    private readonly drillDowns: DrillDowns,
    private readonly places: Places,
    private readonly summaries: Summaries,
  ) {}

  @For(ROLES, "The caller's dashboard")
  @Get('dashboard')
  dashboard(@CurrentCaller() caller: Caller): Promise<DashboardDto> {
    return this.dashboards.read(this.scope(caller));
  }

  @For(ROLES, "A period's figures, beside those of the period before")
  @Get('summary')
  summary(
    @CurrentCaller() caller: Caller,
    @Query() query: FiguresQuery,
  ): Promise<SummaryDto> {
    return this.summaries.summary(this.scope(caller, query));
  }

  @For(ROLES, "A period's figures by place, person, fodder, day or month")
  @Get('breakdown')
  async breakdown(
    @CurrentCaller() caller: Caller,
    @Query() query: BreakdownQuery,
  ): Promise<BreakdownPage> {
    const scope = this.scope(caller, query);
    return pageOfList(
      await this.breakdowns.all(scope, query.by, query.order),
      query,
    );
  }

  @For(ROLES, 'The deliveries behind a figure, each with its share of it')
  @Get('deliveries')
  deliveries(
    @CurrentCaller() caller: Caller,
    @Query() query: FigureDeliveriesQuery,
  ): Promise<FigureDeliveryPage> {
    return this.drillDowns.deliveries(this.scope(caller, query), query);
  }

  @For(
    ROLES,
    'The requests behind the approval rate and the time to a decision',
  )
  @Get('requests')
  requests(
    @CurrentCaller() caller: Caller,
    @Query() query: FigureRequestsQuery,
  ): Promise<FigureRequestPage> {
    return this.drillDowns.requests(this.scope(caller, query), query);
  }

  @For(ROLES, 'The sheds or villages behind the reach')
  @Get('reach')
  async reach(
    @CurrentCaller() caller: Caller,
    @Query() query: ReachQuery,
  ): Promise<PlacePage> {
    return pageOfList(
      await this.places.reached(this.scope(caller, query), query.of),
      query,
    );
  }

  @For(
    ['supervisor', 'admin'],
    'The sheds with no fodder lately and none coming',
  )
  @Get('unserved')
  async unserved(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQuery,
  ): Promise<PlacePage> {
    return pageOfList(await this.places.unserved(this.scope(caller)), query);
  }

  private scope(caller: Caller, query?: FiguresQuery): Scope {
    return scopeOf(caller, this.clock.today(), query);
  }
}
