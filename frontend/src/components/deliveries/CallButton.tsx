import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { formatPhone } from '#rules/phones';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface CallButtonProps {
  name: string;
  phone: string;
}

export function CallButton({ name, phone }: CallButtonProps): ReactElement {
  const { t } = useTranslation();
  const [hasNoDialler, setHasNoDialler] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="phone-outline"
        label={t('deliveries.call', { name })}
        onPress={() =>
          void Linking.openURL(`tel:${phone}`).catch(() =>
            setHasNoDialler(true),
          )
        }
      />
      {hasNoDialler && (
        <Notice
          message={t('deliveries.cannotCall', { phone: formatPhone(phone) })}
        />
      )}
    </>
  );
}
