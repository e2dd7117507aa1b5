import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { AccessGuard } from './access/access.guard';
import { AnalyticsModule } from './analytics/analytics.module';
import { AuthModule } from './auth/auth.module';
import { ChangesModule } from './changes/changes.module';
import { type Environment, SettingsModule } from './config/settings.module';
import { DatabaseModule } from './database/database.module';
import { DeliveriesModule } from './deliveries/deliveries.module';
import { DirectoryModule } from './directory/directory.module';
import { EventsModule } from './events/events.module';
import { FeedbackModule } from './feedback/feedback.module';
import { ErrorFilter } from './http/error.filter';
import { InputPipe } from './http/input.pipe';
import { ImportsModule } from './imports/imports.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PhotosModule } from './photos/photos.module';
import { RequestsModule } from './requests/requests.module';
import { SetupModule } from './setup/setup.module';
import { TrackingModule } from './tracking/tracking.module';

@Module({
  imports: [
    DatabaseModule,
    ChangesModule,
    EventsModule,
    SetupModule,
    NotificationsModule,
    DeliveriesModule,
    RequestsModule,
    TrackingModule,
    PhotosModule,
    AuthModule,
    DirectoryModule,
    ImportsModule,
    AnalyticsModule,
    FeedbackModule,
  ],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_PIPE, useClass: InputPipe },
    { provide: APP_FILTER, useClass: ErrorFilter },
  ],
})
export class AppModule {
  static with(overrides: Environment): DynamicModule {
    return { module: AppModule, imports: [SettingsModule.with(overrides)] };
  }
}
