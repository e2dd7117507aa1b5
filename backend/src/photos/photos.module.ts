import { Module } from '@nestjs/common';
import { DeliveriesModule } from '../deliveries/deliveries.module';
import { PhotoStore } from './photo-store';
import { PhotosController } from './photos.controller';
import { PhotosService } from './photos.service';

@Module({
  imports: [DeliveriesModule],
  controllers: [PhotosController],
  providers: [PhotosService, PhotoStore],
  exports: [PhotoStore],
})
export class PhotosModule {}
