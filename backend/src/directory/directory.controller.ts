import { Controller, Get, Param, Query } from '@nestjs/common';
import { ROLES } from '#rules/enums';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
import { PageQuery } from '../http/page.dto';
import { DirectoryQuery } from './dto/directory.dto';
import { FodderTypePage } from './dto/fodder-type.dto';
import { ShedDto, ShedPage, ShedQuery } from './dto/shed.dto';
import { VendorPage } from './dto/user.dto';
import { VillagePage } from './dto/village.dto';
import { FodderTypesService } from './fodder-types.service';
import { ShedsService } from './sheds.service';
import { UsersService } from './users.service';
import { VillagesService } from './villages.service';

@Controller()
export class DirectoryController {
  constructor(
    private readonly fodderTypes: FodderTypesService,
    private readonly sheds: ShedsService,
    private readonly users: UsersService,
    private readonly villages: VillagesService,
  ) {}

  @For(ROLES, 'List the active fodder types')
  @Get('fodder-types')
  listFodderTypes(@Query() query: PageQuery): Promise<FodderTypePage> {
    return this.fodderTypes.list(query, { onlyActive: true });
  }

  @For(['supervisor', 'admin'], 'List the active vendors')
  @Get('vendors')
  listVendors(@Query() query: PageQuery): Promise<VendorPage> {
    return this.users.vendors(query);
  }

  @For(['cowshed', 'supervisor', 'admin'], 'List your villages')
  @Get('villages')
  listVillages(
    @CurrentCaller() caller: Caller,
    @Query() query: DirectoryQuery,
  ): Promise<VillagePage> {
    return this.villages.list(caller, query);
  }

  @For(['cowshed', 'supervisor', 'admin'], 'List your sheds')
  @Get('sheds')
  listSheds(
    @CurrentCaller() caller: Caller,
    @Query() query: ShedQuery,
  ): Promise<ShedPage> {
    return this.sheds.list(caller, query);
  }

  @For(['cowshed', 'supervisor', 'admin'], 'Read a shed')
  @Get('sheds/:id')
  readShed(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
  ): Promise<ShedDto> {
    return this.sheds.get(caller, id);
  }
}
