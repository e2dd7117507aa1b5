import { Module } from '@nestjs/common';
import { DirectoryModule } from '../directory/directory.module';
import { HealthController } from './health.controller';
import { InstallationService } from './installation.service';
import { StartingRecords } from './starting-records';

@Module({
  imports: [DirectoryModule],
  controllers: [HealthController],
  providers: [InstallationService, StartingRecords],
})
export class SetupModule {}
