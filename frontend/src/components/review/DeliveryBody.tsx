import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OPEN_STATUSES } from '#rules/transitions';
import type { OpenedDelivery } from '@/hooks/useDeliveries';
import { useSession } from '@/hooks/useSession';
import { DeliverySummary } from '../deliveries/DeliverySummary';
import { EventTimeline } from '../deliveries/EventTimeline';
import { ShedCode } from '../deliveries/ShedCode';
import { PinMap } from '../maps/PinMap';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PeopleCard } from './PeopleCard';
import { ProofPhotos } from './ProofPhotos';
import { ProofWarnings } from './ProofWarnings';

/** A delivery's cards, with no page around them and nothing that changes it. */
export function DeliveryBody({
  delivery,
}: {
  delivery: OpenedDelivery;
}): ReactElement {
  const { t } = useTranslation();
  const isShed = useSession().user?.role === 'cowshed';
  const { status, flagComment, lastPosition } = delivery;
  const isOnTheWay = status === 'out_for_delivery';

  return (
    <>
      {isOnTheWay && delivery.locked && (
        <Notice
          kind="trouble"
          icon="lock-alert"
          message={t(isShed ? 'errors.api.locked' : 'review.locked')}
        />
      )}
      {status === 'flagged' && flagComment ? (
        <Notice
          kind="trouble"
          icon="flag"
          title={t('deliveries.event.flagged')}
          message={flagComment}
        />
      ) : null}
      <DeliverySummary delivery={delivery}>
        <ProofWarnings delivery={delivery} />
        {OPEN_STATUSES.includes(status) && <ShedCode code={delivery.code} />}
      </DeliverySummary>
      {(delivery.fodderPhotoId ?? delivery.billPhotoId) && (
        <Card title={t('review.proof')}>
          <ProofPhotos delivery={delivery} />
        </Card>
      )}
      {!isShed && (
        <Card title={t('review.map')}>
          <PinMap
            shed={delivery.shed}
            truck={lastPosition}
            photos={delivery.photos}
          />
          {isOnTheWay && lastPosition === null && (
            <Text>{t('review.noPosition')}</Text>
          )}
        </Card>
      )}
      <PeopleCard delivery={delivery} />
      <EventTimeline events={delivery.events} />
    </>
  );
}
