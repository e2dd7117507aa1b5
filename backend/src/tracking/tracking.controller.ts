import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { ROLES } from '#rules/enums';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
import { PageQuery } from '../http/page.dto';
import { PointsBody, PointsKeptDto, TrailPage } from './dto/location.dto';
import { TrackingService } from './tracking.service';

@Controller('deliveries/:id/locations')
export class TrackingController {
  constructor(private readonly tracking: TrackingService) {}

  @For(['vendor'], 'Report up to 500 positions')
  @Post()
  async record(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: PointsBody,
  ): Promise<PointsKeptDto> {
    return { kept: await this.tracking.record(caller, id, body.points) };
  }

  @For(ROLES, "List a delivery's trail, oldest first")
  @Get()
  trail(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Query() query: PageQuery,
  ): Promise<TrailPage> {
    return this.tracking.trail(caller, id, query);
  }
}
