import { Global, Module } from '@nestjs/common';
import { InboxService } from './inbox.service';
import { NotificationsController } from './notifications.controller';
import { Notifier } from './notifier.service';

@Global()
@Module({
  controllers: [NotificationsController],
  providers: [InboxService, Notifier],
  exports: [Notifier],
})
export class NotificationsModule {}
