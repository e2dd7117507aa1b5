import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDelivery } from '@/hooks/useDeliveries';
import { useSession } from '@/hooks/useSession';
import { AskAboutThis } from '../feedback/AskAboutThis';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { DeliveryBody } from './DeliveryBody';
import { RequestLink } from './RequestLink';

/** For a reader who changes nothing: the shed's user, or an admin. */
export function ReadOnlyDelivery({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const query = useDelivery(id);
  return (
    <Screen title={t('review.delivery')} onRefresh={query.refresh}>
      <QueryView query={query}>
        {(delivery) => (
          <>
            <DeliveryBody delivery={delivery} />
            <RequestLink id={delivery.requestId} />
            {user?.role === 'cowshed' && <AskAboutThis deliveryId={id} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
