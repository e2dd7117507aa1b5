import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import { useStore } from '@/hooks/useStore';
import { openSettings } from '@/services/settings';
import { trackingModeStore } from '@/services/tracking/tracker';
import { isTracked, tripsStore } from '@/services/tracking/trail';
import { Notice } from '../ui/Notice';
import { LocationNotice } from './LocationNotice';

/** How the location is being shared, for one delivery or for any that is out. */
export function TrackingNotice({
  deliveryId,
}: {
  deliveryId?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const mode = useStore(trackingModeStore);
  const trips = useStore(tripsStore).filter(
    ({ id, isOver }) => !isOver && id === (deliveryId ?? id),
  );

  if (trips.length === 0) return null;
  if (!trips.some((trip) => isTracked(trip, now)))
    return <Notice icon="timer-off-outline" message={t('tracking.expired')} />;
  if (mode === 'none') return <LocationNotice />;
  if (mode === 'background')
    return (
      <Notice icon="crosshairs-gps" message={t('tracking.service.body')} />
    );
  return (
    <Notice
      kind="warning"
      title={t('tracking.foregroundTitle')}
      message={t(
        openSettings ? 'tracking.foreground' : 'tracking.foregroundWeb',
      )}
      action={
        openSettings
          ? {
              label: t('tracking.openSettings'),
              icon: 'cog-outline',
              onPress: openSettings,
            }
          : undefined
      }
    />
  );
}
