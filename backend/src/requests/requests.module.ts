import { Module } from '@nestjs/common';
import { DeliveriesModule } from '../deliveries/deliveries.module';
import { DirectoryModule } from '../directory/directory.module';
import { DecisionsService } from './decisions.service';
import { RequestReader } from './request-reader.service';
import { RequestsController } from './requests.controller';
import { RequestsService } from './requests.service';

@Module({
  imports: [DeliveriesModule, DirectoryModule],
  controllers: [RequestsController],
  providers: [DecisionsService, RequestReader, RequestsService],
  exports: [RequestReader],
})
export class RequestsModule {}
