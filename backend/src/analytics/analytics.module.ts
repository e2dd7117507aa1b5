import { Module } from '@nestjs/common';
import { DeliveriesModule } from '../deliveries/deliveries.module';
import { AnalyticsController } from './analytics.controller';
import { Breakdowns } from './breakdowns.service';
import { Dashboards } from './dashboards/dashboards.service';
import { ShedDashboard } from './dashboards/shed-dashboard.service';
import { VendorDashboard } from './dashboards/vendor-dashboard.service';
import { Workload } from './dashboards/workload.service';
import { DrillDowns } from './drill-downs.service';
import { ExportsController } from './exports/exports.controller';
import { Ledgers } from './exports/ledger.service';
import { Places } from './places.service';
import { ReportContents } from './report/report-contents.service';
import { Scopes } from './scopes.service';
import { Summaries } from './summaries.service';

@Module({
  imports: [DeliveriesModule],
  controllers: [AnalyticsController, ExportsController],
  providers: [
    Breakdowns,
    Dashboards,
    DrillDowns,
    Ledgers,
    Places,
    ReportContents,
    Scopes,
    ShedDashboard,
    Summaries,
    VendorDashboard,
    Workload,
  ],
})
export class AnalyticsModule {}
