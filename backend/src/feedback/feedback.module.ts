import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module';
import { DeskFigures } from './desk-figures.service';
import { FeedbackReader } from './feedback-reader.service';
import { FeedbackController } from './feedback.controller';
import { Intake } from './intake.service';
import { Threads } from './threads.service';

@Module({
  imports: [PhotosModule],
  controllers: [FeedbackController],
  providers: [DeskFigures, FeedbackReader, Intake, Threads],
})
export class FeedbackModule {}
