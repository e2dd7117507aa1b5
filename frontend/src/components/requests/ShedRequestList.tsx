import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REQUEST_STATUSES, type RequestStatus } from '#rules/enums';
import {
  type QueuedRequest,
  useQueuedRequests,
  useRequestsSentSince,
} from '@/hooks/useQueuedRequests';
import { useRequests } from '@/hooks/useRequests';
import type { FodderRequest } from '@/types/api';
import { ChipGroup } from '../ui/ChipGroup';
import { PagedList } from '../ui/PagedList';
import { QueuedRequestCard } from './QueuedRequestCard';
import { RequestCard } from './RequestCard';

interface ShedRequestListProps {
  status: RequestStatus | undefined;
  onStatusChange: (status: RequestStatus | undefined) => void;
}

export function ShedRequestList({
  status,
  onStatusChange,
}: ShedRequestListProps): ReactElement {
  const { t } = useTranslation();
  const all = useRequests({});
  const filtered = useRequests(status ? { status } : null);
  // The whole list is fetched ahead, so a filter works offline the first time too.
  const query = status && filtered.loadedAt ? filtered : all;
  const queued = useQueuedRequests();
  const justSent = useRequestsSentSince(query.loadedAt).filter(
    (sent) => !query.items.some(({ id }) => id === sent.id),
  );
  const items = [
    ...(!status || status === 'pending' ? queued.reverse() : []),
    ...[...justSent, ...query.items].filter(
      (request) => !status || request.status === status,
    ),
  ];

  return (
    <PagedList<FodderRequest | QueuedRequest>
      query={{ ...query, items }}
      header={
        (status || items.length > 0) && (
          <ChipGroup
            hideLabel
            label={t('requests.list.filter')}
            options={[
              { value: 'all', label: t('requests.list.all') },
              ...REQUEST_STATUSES.map((value) => ({
                value,
                label: t(`status.name.${value}`),
              })),
            ]}
            value={status ?? 'all'}
            onChange={(chosen) =>
              onStatusChange(REQUEST_STATUSES.find((each) => each === chosen))
            }
          />
        )
      }
      renderItem={(item) =>
        'kind' in item ? (
          <QueuedRequestCard entry={item} />
        ) : (
          <RequestCard request={item} />
        )
      }
      empty={
        status
          ? {
              icon: 'filter-outline',
              title: t('requests.list.noneWithStatus'),
              action: {
                label: t('requests.list.showAll'),
                onPress: () => onStatusChange(undefined),
              },
            }
          : {
              icon: 'clipboard-text-outline',
              title: t('requests.list.empty'),
              message: t('requests.list.emptyHint'),
              action: {
                label: t('common.tabs.newRequest'),
                icon: 'plus',
                onPress: () => router.navigate('/shed/new'),
              },
            }
      }
    />
  );
}
