import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
import { Database } from '../database/database';
import { QueuedBody } from '../http/queued.dto';
import { DirectoryQuery } from './dto/directory.dto';
import { DriverChanges, VehicleDto, VehiclePage } from './dto/vehicle.dto';
import { VehiclesService } from './vehicles.service';

@Controller('vehicles')
export class VehiclesController {
  constructor(
    private readonly db: Database,
    private readonly vehicles: VehiclesService,
  ) {}

  @For(['vendor', 'admin'], 'List your vehicles')
  @Get()
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: DirectoryQuery,
  ): Promise<VehiclePage> {
    return this.vehicles.list(caller, query);
  }

  @For(['vendor'], "Change a vehicle's driver")
  @Patch(':id')
  async changeDriver(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: DriverChanges,
  ): Promise<VehicleDto> {
    await this.db.transaction((tx) =>
      this.vehicles.changeDriver(tx, caller, id, body),
    );
    return this.vehicles.get(caller, id);
  }

  @For(['vendor'], 'Choose the vehicle for the day')
  @Post(':id/activate')
  @HttpCode(200)
  async activate(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: QueuedBody,
  ): Promise<VehicleDto> {
    return this.vehicles.get(
      caller,
      await this.vehicles.activate(caller, id, body.occurredAt),
    );
  }
}
