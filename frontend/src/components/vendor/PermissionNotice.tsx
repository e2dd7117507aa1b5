import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refusal } from '@/services/permission';
import { openSettings } from '@/services/settings';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

interface PermissionNoticeProps {
  refusal: Refusal;
  icon: IconName;
  title: string;
  /** Why it is needed. */
  reason: string;
  onAsk: () => void;
}

/** A permission that is missing, with the one way to give it. */
export function PermissionNotice({
  refusal,
  icon,
  title,
  reason,
  onAsk,
}: PermissionNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (refusal === 'askable')
    return (
      <Notice
        icon={icon}
        message={reason}
        action={{ label: t('tracking.allow'), onPress: onAsk }}
      />
    );
  return (
    <Notice
      kind="trouble"
      icon={icon}
      title={title}
      message={`${reason} ${t(openSettings ? 'tracking.inSettings' : 'tracking.inBrowser')}`}
      action={
        openSettings
          ? {
              label: t('tracking.openSettings'),
              icon: 'cog-outline',
              onPress: openSettings,
            }
          : { label: t('common.tryAgain'), icon: 'refresh', onPress: onAsk }
      }
    />
  );
}
