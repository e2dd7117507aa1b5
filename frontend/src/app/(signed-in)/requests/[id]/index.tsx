import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AskAboutThis } from '@/components/feedback/AskAboutThis';
import { DecisionActions } from '@/components/requests/DecisionActions';
import { PendingActions } from '@/components/requests/PendingActions';
import { RequestDetails } from '@/components/requests/RequestDetails';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useRequest } from '@/hooks/useRequests';
import { useSession } from '@/hooks/useSession';

export default function RequestScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRequest(id);
  const role = useSession().user?.role;
  const { data } = query;

  function actions(): ReactElement | null {
    if (data?.status !== 'pending') return null;
    if (role === 'cowshed') return <PendingActions id={id} />;
    return role === 'supervisor' ? (
      <DecisionActions key={id} request={data} />
    ) : null;
  }

  return (
    <Screen
      title={t('requests.detail.title')}
      subtitle={data && format.name(data.shed)}
      onRefresh={query.refresh}
      footer={actions()}
    >
      <QueryView query={query}>
        {(request) => (
          <>
            <RequestDetails request={request} />
            {role === 'cowshed' && request.status !== 'pending' && (
              <Button
                icon="repeat"
                label={t('requests.detail.again')}
                onPress={() => router.dismissTo(`/shed/new?again=${id}`)}
              />
            )}
            {role !== 'admin' && <AskAboutThis requestId={id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
