import { Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { type Caller, CurrentCaller } from '../access/caller';
import { ForOwnAccount } from '../access/route-access';
import {
  InboxPage,
  InboxQuery,
  NotificationDto,
  UnreadDto,
} from './dto/notification.dto';
import { InboxService } from './inbox.service';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly inbox: InboxService) {}

  @ForOwnAccount('List your notifications, newest first')
  @Get()
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: InboxQuery,
  ): Promise<InboxPage> {
    return this.inbox.list(caller, query);
  }

  @ForOwnAccount('Mark all as read')
  @Post('read')
  @HttpCode(200)
  async markAllRead(@CurrentCaller() caller: Caller): Promise<UnreadDto> {
    await this.inbox.markReadWhere(caller, {});
    return this.inbox.countUnread(caller);
  }

  @ForOwnAccount('Mark one as read')
  @Post(':id/read')
  @HttpCode(200)
  markRead(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
  ): Promise<NotificationDto> {
    return this.inbox.markRead(caller, id);
  }
}
