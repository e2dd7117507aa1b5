import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestCard } from '@/components/requests/RequestCard';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useRequests } from '@/hooks/useRequests';

export default function Approvals(): ReactElement {
  const { t } = useTranslation();
  const pending = useRequests({ status: 'pending', order: 'oldest' });
  return (
    <Screen title={t('common.tabs.approvals')} scroll={false}>
      <PagedList
        query={pending}
        renderItem={(request) => <RequestCard showShed request={request} />}
        empty={{
          icon: 'check-all',
          title: t('requests.decide.empty'),
          message: t('requests.decide.emptyHint'),
        }}
      />
    </Screen>
  );
}
