import {
  Body,
  Controller,
  Get,
  HttpCode,
  Ip,
  Param,
  Patch,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { ROLES } from '#rules/enums';
import { type Caller, CurrentCaller } from '../access/caller';
import { For, ForOwnAccount, Public } from '../access/route-access';
import { sendCsv } from '../http/csv';
import { PhotoStore } from '../photos/photo-store';
import { DeskFigures } from './desk-figures.service';
import {
  FeedbackBody,
  FeedbackChanges,
  FeedbackFilters,
  FeedbackQuery,
  FeedbackReplyBody,
  SignedOutFeedbackBody,
} from './dto/feedback-input.dto';
import {
  DeskFiguresDto,
  FeedbackDetailDto,
  FeedbackPage,
  FeedbackReceiptDto,
  FeedbackReplyDto,
  WaitingEnquiriesDto,
} from './dto/feedback.dto';
import { EXPORT_HEADER, exportRows } from './feedback-export';
import { FeedbackReader } from './feedback-reader.service';
import { Intake } from './intake.service';
import { Threads } from './threads.service';

@Controller('feedback')
export class FeedbackController {
  constructor(
    private readonly figures: DeskFigures,
    private readonly intake: Intake,
    private readonly reader: FeedbackReader,
    private readonly store: PhotoStore,
    private readonly threads: Threads,
  ) {}

  @ForOwnAccount('Report a bug or send an enquiry')
  @Post()
  async create(
    @CurrentCaller() caller: Caller,
    @Body() body: FeedbackBody,
  ): Promise<FeedbackDetailDto> {
    return this.reader.get(caller, await this.intake.receive(caller, body));
  }

  @Public('Report that you cannot sign in')
  @Post('signed-out')
  createSignedOut(
    @Body() body: SignedOutFeedbackBody,
    @Ip() address: string,
  ): Promise<FeedbackReceiptDto> {
    return this.intake.receiveSignedOut(body, address);
  }

  @For(ROLES, 'List the reports that you may read, latest activity first')
  @Get()
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: FeedbackQuery,
  ): Promise<FeedbackPage> {
    return this.reader.list(caller, query);
  }

  @For(['supervisor'], 'Count the enquiries that wait for your answer')
  @Get('waiting')
  waiting(@CurrentCaller() caller: Caller): Promise<WaitingEnquiriesDto> {
    return this.figures.waitingFor(caller);
  }

  @For(['admin'], "Read the desk's figures")
  @Get('figures')
  deskFigures(): Promise<DeskFiguresDto> {
    return this.figures.read();
  }

  @For(['admin'], 'Export reports as CSV')
  @Get('export.csv')
  @ApiProduces('text/csv')
  export(
    @CurrentCaller() caller: Caller,
    @Query() filters: FeedbackFilters,
    @Res() response: Response,
  ): Promise<void> {
    const rows = exportRows((page) =>
      this.reader.list(caller, { ...filters, ...page }, 'id'),
    );
    return sendCsv(response, 'reports.csv', EXPORT_HEADER, rows);
  }

  @For(ROLES, 'Read a report with its thread')
  @Get(':id')
  read(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
  ): Promise<FeedbackDetailDto> {
    return this.reader.get(caller, id);
  }

  @For(ROLES, "Download a report's screenshot")
  @Get(':id/screenshot')
  @ApiProduces('image/jpeg')
  async screenshot(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Res() response: Response,
  ): Promise<void> {
    this.store.send(await this.reader.screenshotKeyOf(caller, id), response);
  }

  @ForOwnAccount('Close, reopen, rate or assign a report, or mark a duplicate')
  @Patch(':id')
  async change(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: FeedbackChanges,
  ): Promise<FeedbackDetailDto> {
    return this.reader.get(caller, await this.threads.change(caller, id, body));
  }

  @ForOwnAccount('Answer a report, write back, or add an internal note')
  @Post(':id/replies')
  async reply(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: FeedbackReplyBody,
  ): Promise<FeedbackReplyDto> {
    const replyId = await this.threads.reply(caller, id, body);
    return this.reader.reply(caller, id, replyId);
  }

  @ForOwnAccount('Mark the answers to your report as read')
  @Post(':id/read')
  @HttpCode(200)
  async markRead(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
  ): Promise<FeedbackDetailDto> {
    return this.reader.get(caller, await this.threads.markRead(caller, id));
  }
}
