import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { askForCamera } from '@/services/camera/access';
import { PermissionNotice } from './PermissionNotice';

/** Shows only while the camera is not allowed. */
export function CameraNotice(): ReactElement | null {
  const { t } = useTranslation();
  const access = useCameraAccess();
  if (!access || access === 'granted') return null;
  return (
    <PermissionNotice
      refusal={access}
      icon="camera-off-outline"
      title={t('proof.photo.deniedTitle')}
      reason={t('proof.photo.denied')}
      onAsk={() => void askForCamera()}
    />
  );
}
