import { Module } from '@nestjs/common';
import { DirectoryModule } from '../directory/directory.module';
import { ImportsController } from './imports.controller';
import { ImportsService } from './imports.service';

@Module({
  imports: [DirectoryModule],
  controllers: [ImportsController],
  providers: [ImportsService],
})
export class ImportsModule {}
