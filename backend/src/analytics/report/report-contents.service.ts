import { Injectable } from '@nestjs/common';
import type { Language } from '#rules/enums';
import { FILTER_OF } from '#rules/figures';
import { localName, type Named } from '#rules/format';
import { trendStep } from '#rules/periods';
import { Clock } from '../../config/clock';
import { Settings } from '../../config/settings';
import { Database } from '../../database/database';
import { sql } from '../../database/sql';
import { Breakdowns, NAMES } from '../breakdowns.service';
import { DrillDowns } from '../drill-downs.service';
import type {
  BreakdownRowDto,
  FigureDeliveryDto,
  SummaryDto,
} from '../dto/figures.dto';
import type { Scope } from '../scope';
import { Summaries } from '../summaries.service';

export type Filter = keyof typeof FILTER_OF;

export interface Report {
  language: Language;
  isDemo: boolean;
  madeAt: Date;
  filters: [Filter, name: string][];
  summary: SummaryDto;
  trend: BreakdownRowDto[];
  villages: BreakdownRowDto[];
  vendors: BreakdownRowDto[];
  /** The latest few. */
  warned: FigureDeliveryDto[];
}

const WARNED_LISTED = 10;

@Injectable()
export class ReportContents {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly breakdowns: Breakdowns,
    private readonly drillDowns: DrillDowns,
    private readonly summaries: Summaries,
  ) {}

  async gather(scope: Scope, language: Language): Promise<Report> {
    const [filters, summary, trend, villages, vendors, { items: warned }] =
      await Promise.all([
        this.filterNames(scope, language),
        this.summaries.summary(scope),
        this.breakdowns.trend(scope, trendStep(scope)),
        this.breakdowns.all(scope, 'village'),
        this.breakdowns.all(scope, 'vendor', 'worst'),
        this.drillDowns.deliveries(scope, {
          figure: 'warned',
          limit: WARNED_LISTED,
        }),
      ]);
    const isDemo = this.settings.mode === 'demo';
    return {
      language,
      isDemo,
      madeAt: this.clock.now(),
      filters,
      summary,
      trend,
      villages,
      vendors,
      warned,
    };
  }

  /** A record is named only if the caller has a delivery of it. A supervisor's report says whose it is. */
  private async filterNames(
    scope: Scope,
    language: Language,
  ): Promise<Report['filters']> {
    const named: Report['filters'] = [];
    for (const filter of Object.keys(FILTER_OF) as Filter[]) {
      const isOwn = filter === scope.caller.role && !scope.supervisorId;
      const id = isOwn ? scope.caller.id : scope[FILTER_OF[filter]];
      if (!id) continue;
      const names = NAMES[filter];
      const mayKnow =
        isOwn ||
        scope.caller.role === 'admin' ||
        (await this.breakdowns.all(scope, filter)).length > 0;
      const record =
        names && mayKnow
          ? await this.db.firstRow<Named>(
              sql`SELECT ${names.columns} FROM ${names.table} n WHERE n.id = ${id}`,
            )
          : undefined;
      named.push([filter, localName(record ?? { name: id }, language)]);
    }
    return named;
  }
}
