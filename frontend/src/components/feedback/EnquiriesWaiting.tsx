import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useWaitingEnquiries } from '@/hooks/useReports';
import { tints } from '@/styles/theme';
import { ListRow } from '../ui/ListRow';

/** A row among what needs a supervisor's action. */
export function EnquiriesWaiting(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { data } = useWaitingEnquiries();
  return (
    <ListRow
      icon="chat-question-outline"
      tint={data?.count ? tints.waiting : tints.closed}
      title={
        data
          ? t('feedback.enquiries.waiting', { count: data.count })
          : t('feedback.enquiries.title')
      }
      subtitle={
        data?.oldestAt
          ? t('feedback.enquiries.oldest', {
              age: format.age(data.oldestAt, now),
            })
          : undefined
      }
      onPress={() => router.navigate('/feedback/enquiries')}
    />
  );
}
