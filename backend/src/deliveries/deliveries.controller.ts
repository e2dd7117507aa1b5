import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
} from '@nestjs/common';
import { ROLES } from '#rules/enums';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
import { CancellationsService } from './cancellations.service';
import { CodeCheckService } from './code-check.service';
import { DeliveryReader } from './delivery-reader.service';
import {
  CancellationsBody,
  CodeCheckBody,
  DeliveryQuery,
  StatusBody,
  VerificationBody,
} from './dto/delivery-input.dto';
import { DeliveryDetailDto, DeliveryPage } from './dto/delivery.dto';
import { ReviewsService } from './reviews.service';
import { TripsService } from './trips.service';

@Controller('deliveries')
export class DeliveriesController {
  constructor(
    private readonly reader: DeliveryReader,
    private readonly trips: TripsService,
    private readonly codes: CodeCheckService,
    private readonly reviews: ReviewsService,
    private readonly cancellations: CancellationsService,
  ) {}

  @For(ROLES, 'List deliveries')
  @Get()
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: DeliveryQuery,
  ): Promise<DeliveryPage> {
    return this.reader.list(caller, query);
  }

  @For(ROLES, 'Read a delivery, with its proof and timeline')
  @Get(':id')
  read(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
  ): Promise<DeliveryDetailDto> {
    return this.reader.detail(caller, id);
  }

  @For(
    ['vendor', 'supervisor'],
    'Start a delivery, set out with it, or cancel it',
  )
  @Post(':id/status')
  @HttpCode(200)
  async changeStatus(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: StatusBody,
  ): Promise<DeliveryDetailDto> {
    await (caller.role === 'vendor'
      ? this.trips.advance(caller, id, body)
      : this.cancellations.cancelOne(caller, id, body));
    return this.reader.detail(caller, id);
  }

  @For(['supervisor'], 'Cancel several open deliveries, all or none')
  @Post('cancellations')
  @HttpCode(200)
  async cancelMany(
    @CurrentCaller() caller: Caller,
    @Body() body: CancellationsBody,
  ): Promise<DeliveryPage> {
    await this.cancellations.cancelMany(caller, body);
    return this.reader.byIds(caller, body.ids);
  }

  @For(['vendor'], "Close a delivery with the shed's code")
  @Post(':id/verify-code')
  @HttpCode(200)
  async checkCode(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: CodeCheckBody,
  ): Promise<DeliveryDetailDto> {
    return this.reader.detail(caller, await this.codes.check(caller, id, body));
  }

  @For(['supervisor'], 'Unlock a delivery after five wrong codes')
  @Post(':id/reset-code')
  @HttpCode(200)
  async resetCode(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
  ): Promise<DeliveryDetailDto> {
    return this.reader.detail(caller, await this.codes.reset(caller, id));
  }

  @For(
    ['supervisor'],
    'Verify or flag a delivery, or settle its flag as verified',
  )
  @Post(':id/verification')
  @HttpCode(200)
  async review(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: VerificationBody,
  ): Promise<DeliveryDetailDto> {
    return this.reader.detail(
      caller,
      await this.reviews.review(caller, id, body),
    );
  }
}
