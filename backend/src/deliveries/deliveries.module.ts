import { Module } from '@nestjs/common';
import { DirectoryModule } from '../directory/directory.module';
import { CancellationsService } from './cancellations.service';
import { CodeCheckService } from './code-check.service';
import { DeliveriesController } from './deliveries.controller';
import { DeliveryReader } from './delivery-reader.service';
import { Lifecycle } from './lifecycle.service';
import { ReviewsService } from './reviews.service';
import { Scheduler } from './scheduler.service';
import { TripsService } from './trips.service';

const shared = [DeliveryReader, Lifecycle, Scheduler];

@Module({
  imports: [DirectoryModule],
  controllers: [DeliveriesController],
  providers: [
    ...shared,
    CancellationsService,
    CodeCheckService,
    ReviewsService,
    TripsService,
  ],
  exports: shared,
})
export class DeliveriesModule {}
