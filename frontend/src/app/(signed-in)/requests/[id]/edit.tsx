import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditRequestForm } from '@/components/requests/EditRequestForm';
import { RequestCard } from '@/components/requests/RequestCard';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useRequest } from '@/hooks/useRequests';
import { useSession } from '@/hooks/useSession';

export default function EditRequest(): ReactElement {
  const { t } = useTranslation();
  const query = useRequest(useLocalSearchParams<{ id: string }>().id);
  const isKeeper = useSession().user?.role === 'cowshed';

  if (isKeeper && query.data?.status === 'pending')
    return <EditRequestForm request={query.data} />;
  return (
    <Screen title={t('requests.edit.title')}>
      <QueryView query={query}>
        {(request) => (
          <>
            <Notice
              kind="warning"
              message={t(
                `errors.api.${isKeeper ? 'illegal_transition' : 'forbidden'}`,
              )}
            />
            <RequestCard request={request} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
