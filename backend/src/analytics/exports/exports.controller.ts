import { Controller, Get, Query, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { formatNumber } from '#rules/format';
import { type Caller, CurrentCaller } from '../../access/caller';
import { For } from '../../access/route-access';
import { ApiError } from '../../http/api-error';
import { sendCsv, sendDownload } from '../../http/csv';
import { ExportQuery } from '../dto/analytics-input.dto';
import { drawReport } from '../report/draw-report';
import { ReportContents } from '../report/report-contents.service';
import type { Scope } from '../scope';
import { Scopes } from '../scopes.service';
import { Ledgers } from './ledger.service';
import { MAX_XLSX_ROWS, xlsxChunks } from './xlsx';

const EXPORTERS = ['supervisor', 'admin'] as const;

const fileName = (kind: string, { from, to }: Scope, type: string): string =>
  `fodder-${kind}-${from}-to-${to}.${type}`;

@Controller('analytics')
export class ExportsController {
  constructor(
    private readonly scopes: Scopes,
    private readonly ledgers: Ledgers,
    private readonly reports: ReportContents,
  ) {}

  @For(EXPORTERS, 'A row for each delivery, as CSV')
  @Get('ledger.csv')
  @ApiProduces('text/csv')
  async csv(
    @CurrentCaller() caller: Caller,
    @Query() query: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    const scope = await this.scopes.of(caller, query);
    const { header, rows } = await this.ledgers.open(scope);
    await sendCsv(response, fileName('ledger', scope, 'csv'), header, rows);
  }

  @For(EXPORTERS, 'A row for each delivery, as an Excel workbook')
  @Get('ledger.xlsx')
  @ApiProduces(
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  )
  async xlsx(
    @CurrentCaller() caller: Caller,
    @Query() query: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    const scope = await this.scopes.of(caller, query);
    const { header, rows, rowCount } = await this.ledgers.open(scope);
    if (rowCount > MAX_XLSX_ROWS) {
      throw new ApiError(
        'invalid_input',
        { fields: { to: 'range_too_long' } },
        `A sheet holds ${formatNumber(MAX_XLSX_ROWS)} rows, and this ledger has ${formatNumber(rowCount)}: choose a shorter period, or CSV`,
      );
    }
    await sendDownload(
      response,
      fileName('ledger', scope, 'xlsx'),
      xlsxChunks(header, rows),
    );
  }

  @For(EXPORTERS, 'The programme report, as PDF')
  @Get('report.pdf')
  @ApiProduces('application/pdf')
  async pdf(
    @CurrentCaller() caller: Caller,
    @Query() query: ExportQuery,
    @Res() response: Response,
  ): Promise<void> {
    const scope = await this.scopes.of(caller, query);
    const report = await this.reports.gather(
      scope,
      query.language ?? caller.language,
    );
    await sendDownload(
      response,
      fileName('report', scope, 'pdf'),
      await drawReport(report),
    );
  }
}
