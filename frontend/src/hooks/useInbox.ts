import { api } from '@/services/api/client';
import { unreadStore } from '@/services/push/inbox';
import type { InboxItem } from '@/services/push/PushGateway';
import type { Schema } from '@/types/api';
import { type ApiAction, useApiAction } from './useApiAction';
import { useLanguage } from './useLanguage';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useStore } from './useStore';

export function useInbox(): PagedQuery<InboxItem> {
  const language = useLanguage();
  return usePagedQuery('/notifications', { language });
}

export function useUnreadCount(): number {
  return useStore(unreadStore);
}

export function useMarkAllRead(): ApiAction<void, void> {
  return useApiAction(async (_input, options) => {
    const { unread } = await api.post<Schema<'UnreadDto'>>(
      '/notifications/read',
      {},
      options,
    );
    unreadStore.set(unread);
  });
}
