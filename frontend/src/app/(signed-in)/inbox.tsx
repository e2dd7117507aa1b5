import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayOf } from '#rules/days';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { unreadFigure } from '@/components/notifications/UnreadMark';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useInbox, useMarkAllRead, useUnreadCount } from '@/hooks/useInbox';
import { useToday } from '@/hooks/useToday';

export default function Inbox(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const inbox = useInbox();
  const unread = useUnreadCount();
  const markAll = useMarkAllRead();
  const hasUnread = unread > 0 || inbox.items.some(({ read }) => !read);

  return (
    <Screen
      scroll={false}
      title={t('common.menu.inbox')}
      subtitle={
        unread > 0
          ? t('notifications.unread', { figure: unreadFigure(unread) })
          : undefined
      }
      footer={
        hasUnread && (
          <>
            <ErrorNotice error={markAll.error} />
            <Button
              variant="secondary"
              icon="check-all"
              label={t('notifications.markAll')}
              busy={markAll.isRunning}
              onPress={() => void markAll.run()}
            />
          </>
        )
      }
    >
      <PagedList
        query={inbox}
        sectionOf={({ createdAt }) => format.nearDay(dayOf(createdAt), today)}
        renderItem={(item) => <NotificationCard item={item} />}
        empty={{
          icon: 'bell-outline',
          title: t('notifications.empty.title'),
          message: t('notifications.empty.message'),
        }}
      />
    </Screen>
  );
}
