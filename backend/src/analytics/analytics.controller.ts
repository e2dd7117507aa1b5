import { Controller, Get, Query } from '@nestjs/common';
import { ROLES } from '#rules/enums';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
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
import { Scopes } from './scopes.service';
import { Summaries } from './summaries.service';

@Controller('analytics')
export class AnalyticsController {
  constructor(
    private readonly scopes: Scopes,
    private readonly breakdowns: Breakdowns,
    private readonly dashboards: Dashboards,
    private readonly drillDowns: DrillDowns,
    private readonly places: Places,
    private readonly summaries: Summaries,
  ) {}

  @For(ROLES, "The caller's dashboard")
  @Get('dashboard')
  async dashboard(@CurrentCaller() caller: Caller): Promise<DashboardDto> {
    return this.dashboards.read(await this.scopes.of(caller));
  }

  @For(ROLES, "A period's figures, beside those of the period before")
  @Get('summary')
  async summary(
    @CurrentCaller() caller: Caller,
    @Query() query: FiguresQuery,
  ): Promise<SummaryDto> {
    return this.summaries.summary(await this.scopes.of(caller, query));
  }

  @For(ROLES, "A period's figures by place, person, fodder, day or month")
  @Get('breakdown')
  async breakdown(
    @CurrentCaller() caller: Caller,
    @Query() query: BreakdownQuery,
  ): Promise<BreakdownPage> {
    const scope = await this.scopes.of(caller, query);
    return pageOfList(
      await this.breakdowns.all(scope, query.by, query.order),
      query,
    );
  }

  @For(ROLES, 'The deliveries behind a figure, each with its share of it')
  @Get('deliveries')
  async deliveries(
    @CurrentCaller() caller: Caller,
    @Query() query: FigureDeliveriesQuery,
  ): Promise<FigureDeliveryPage> {
    return this.drillDowns.deliveries(
      await this.scopes.of(caller, query),
      query,
    );
  }

  @For(
    ROLES,
    'The requests behind the approval rate and the time to a decision',
  )
  @Get('requests')
  async requests(
    @CurrentCaller() caller: Caller,
    @Query() query: FigureRequestsQuery,
  ): Promise<FigureRequestPage> {
    return this.drillDowns.requests(await this.scopes.of(caller, query), query);
  }

  @For(ROLES, 'The sheds or villages behind the reach')
  @Get('reach')
  async reach(
    @CurrentCaller() caller: Caller,
    @Query() query: ReachQuery,
  ): Promise<PlacePage> {
    return pageOfList(
      await this.places.reached(await this.scopes.of(caller, query), query.of),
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
    return pageOfList(
      await this.places.unserved(await this.scopes.of(caller)),
      query,
    );
  }
}
