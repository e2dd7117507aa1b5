import {
  Body,
  Controller,
  Get,
  Param,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
import { Changes } from '../changes/changes.service';
import { Database } from '../database/database';
import { DirectoryQuery } from './dto/directory.dto';
import {
  UserBody,
  UserChanges,
  UserDto,
  UserPage,
  UserQuery,
} from './dto/user.dto';
import {
  VillageBody,
  VillageChanges,
  VillageDto,
  VillagePage,
} from './dto/village.dto';
import {
  ShedBody,
  ShedChanges,
  ShedDto,
  ShedPage,
  ShedQuery,
} from './dto/shed.dto';
import {
  FodderTypeBody,
  FodderTypeChanges,
  FodderTypeDto,
  FodderTypePage,
} from './dto/fodder-type.dto';
import {
  VehicleBody,
  VehicleChanges,
  VehicleDto,
  VehiclePage,
} from './dto/vehicle.dto';
import { UsersService } from './users.service';
import { VillagesService } from './villages.service';
import { ShedsService } from './sheds.service';
import { FodderTypesService } from './fodder-types.service';
import { VehiclesService } from './vehicles.service';

@Controller('admin')
export class AdminController {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly users: UsersService,
    private readonly villages: VillagesService,
    private readonly sheds: ShedsService,
    private readonly fodderTypes: FodderTypesService,
    private readonly vehicles: VehiclesService,
  ) {}

  @For(['admin'], 'List users')
  @Get('users')
  listUsers(@Query() query: UserQuery): Promise<UserPage> {
    return this.users.list(query);
  }

  @For(['admin'], 'Create a user')
  @Post('users')
  async createUser(
    @CurrentCaller() caller: Caller,
    @Body() body: UserBody,
  ): Promise<UserDto> {
    const id = await this.changes.commit(caller, (tx) =>
      this.users.create(tx, body),
    );
    return this.users.get(id);
  }

  @For(['admin'], 'Change or deactivate a user')
  @Patch('users/:id')
  async updateUser(
    @Param('id') id: string,
    @Body() body: UserChanges,
  ): Promise<UserDto> {
    await this.db.transaction((tx) => this.users.update(tx, id, body));
    return this.users.get(id);
  }

  @For(['admin'], 'List villages')
  @Get('villages')
  listVillages(
    @CurrentCaller() caller: Caller,
    @Query() query: DirectoryQuery,
  ): Promise<VillagePage> {
    return this.villages.list(caller, query);
  }

  @For(['admin'], 'Create a village')
  @Post('villages')
  async createVillage(
    @CurrentCaller() caller: Caller,
    @Body() body: VillageBody,
  ): Promise<VillageDto> {
    const id = await this.changes.commit(caller, (tx) =>
      this.villages.create(tx, body),
    );
    return this.villages.get(id);
  }

  @For(['admin'], 'Change or deactivate a village')
  @Patch('villages/:id')
  async updateVillage(
    @Param('id') id: string,
    @Body() body: VillageChanges,
  ): Promise<VillageDto> {
    await this.db.transaction((tx) => this.villages.update(tx, id, body));
    return this.villages.get(id);
  }

  @For(['admin'], 'List sheds')
  @Get('sheds')
  listSheds(
    @CurrentCaller() caller: Caller,
    @Query() query: ShedQuery,
  ): Promise<ShedPage> {
    return this.sheds.list(caller, query);
  }

  @For(['admin'], 'Create a shed')
  @Post('sheds')
  async createShed(
    @CurrentCaller() caller: Caller,
    @Body() body: ShedBody,
  ): Promise<ShedDto> {
    const id = await this.changes.commit(caller, (tx) =>
      this.sheds.create(tx, body),
    );
    return this.sheds.get(caller, id);
  }

  @For(['admin'], 'Change or deactivate a shed')
  @Patch('sheds/:id')
  async updateShed(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: ShedChanges,
  ): Promise<ShedDto> {
    await this.db.transaction((tx) => this.sheds.update(tx, id, body));
    return this.sheds.get(caller, id);
  }

  @For(['admin'], 'List fodder types')
  @Get('fodder-types')
  listFodderTypes(@Query() query: DirectoryQuery): Promise<FodderTypePage> {
    return this.fodderTypes.list(query, { onlyActive: false });
  }

  @For(['admin'], 'Create a fodder type')
  @Post('fodder-types')
  async createFodderType(
    @CurrentCaller() caller: Caller,
    @Body() body: FodderTypeBody,
  ): Promise<FodderTypeDto> {
    const id = await this.changes.commit(caller, (tx) =>
      this.fodderTypes.create(tx, body),
    );
    return this.fodderTypes.get(id);
  }

  @For(['admin'], 'Change or deactivate a fodder type')
  @Patch('fodder-types/:id')
  async updateFodderType(
    @Param('id') id: string,
    @Body() body: FodderTypeChanges,
  ): Promise<FodderTypeDto> {
    await this.db.transaction((tx) => this.fodderTypes.update(tx, id, body));
    return this.fodderTypes.get(id);
  }

  @For(['admin'], 'List vehicles')
  @Get('vehicles')
  listVehicles(
    @CurrentCaller() caller: Caller,
    @Query() query: DirectoryQuery,
  ): Promise<VehiclePage> {
    return this.vehicles.list(caller, query);
  }

  @For(['admin'], 'Create a vehicle')
  @Post('vehicles')
  async createVehicle(
    @CurrentCaller() caller: Caller,
    @Body() body: VehicleBody,
  ): Promise<VehicleDto> {
    const id = await this.changes.commit(caller, (tx) =>
      this.vehicles.create(tx, body),
    );
    return this.vehicles.get(caller, id);
  }

  @For(['admin'], 'Change or deactivate a vehicle')
  @Patch('vehicles/:id')
  async updateVehicle(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Body() body: VehicleChanges,
  ): Promise<VehicleDto> {
    await this.db.transaction((tx) => this.vehicles.update(tx, id, body));
    return this.vehicles.get(caller, id);
  }
}
