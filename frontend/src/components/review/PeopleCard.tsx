import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#rules/phones';
import type { OpenedDelivery } from '@/hooks/useDeliveries';
import { useSession } from '@/hooks/useSession';
import { CallButton } from '../deliveries/CallButton';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';

/** Who brings it, and whom the reader may need to call. */
export function PeopleCard({
  delivery,
}: {
  delivery: OpenedDelivery;
}): ReactElement {
  const { t } = useTranslation();
  const role = useSession().user?.role;
  const { vehicle, vendor, supervisor, keepers = [] } = delivery;
  const driver = vehicle && {
    name: vehicle.driverName,
    phone: vehicle.driverPhone,
  };
  const others = role === 'cowshed' ? [supervisor] : keepers;
  // A vendor who drives has one number, and gets one button.
  const contacts = new Map(
    [driver, vendor, ...others].flatMap((contact) =>
      contact ? [[contact.phone, contact.name] as const] : [],
    ),
  );

  return (
    <Card title={t('review.people')}>
      <DetailRow label={t('status.role.vendor')} value={delivery.vendorName} />
      {vehicle && (
        <>
          <DetailRow label={t('review.vehicle')} value={vehicle.regNumber} />
          <DetailRow label={t('review.driver')} value={vehicle.driverName} />
        </>
      )}
      {supervisor && role !== 'supervisor' && (
        <DetailRow
          label={t('status.role.supervisor')}
          value={supervisor.name}
        />
      )}
      {[...contacts].map(([phone, name]) =>
        role === 'admin' ? (
          <DetailRow key={phone} label={name} value={formatPhone(phone)} />
        ) : (
          <CallButton key={phone} name={name} phone={phone} />
        ),
      )}
    </Card>
  );
}
