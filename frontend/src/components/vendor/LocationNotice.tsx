import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from '@/hooks/useStore';
import {
  askForLocation,
  locationAccessStore,
} from '@/services/location/access';
import { Notice } from '../ui/Notice';
import { PermissionNotice } from './PermissionNotice';

/** Shows only while the phone cannot give a position at all. */
export function LocationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const access = useStore(locationAccessStore);
  const ask = (): void => void askForLocation('always');

  if (access === 'off')
    return (
      <Notice
        kind="trouble"
        icon="crosshairs-off"
        title={t('tracking.offTitle')}
        message={t('tracking.off')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: ask }}
      />
    );
  if (access !== 'askable' && access !== 'denied') return null;
  return (
    <PermissionNotice
      refusal={access}
      icon="map-marker-off-outline"
      title={t('tracking.deniedTitle')}
      reason={t('tracking.denied')}
      onAsk={ask}
    />
  );
}
