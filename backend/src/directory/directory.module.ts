import { Module } from '@nestjs/common';
import { AdminController } from './admin.controller';
import { DirectoryController } from './directory.controller';
import { FodderTypesService } from './fodder-types.service';
import { References } from './references';
import { ShedsService } from './sheds.service';
import { UsersService } from './users.service';
import { VehiclesController } from './vehicles.controller';
import { VehiclesService } from './vehicles.service';
import { VillageSets } from './village-sets.service';
import { VillagesService } from './villages.service';

const services = [
  FodderTypesService,
  References,
  ShedsService,
  UsersService,
  VehiclesService,
  VillagesService,
];

@Module({
  controllers: [AdminController, DirectoryController, VehiclesController],
  providers: [...services, VillageSets],
  exports: services,
})
export class DirectoryModule {}
