import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useSession } from '@/hooks/useSession';
import type { Shed } from '@/types/directory';
import { CallButton } from '../deliveries/CallButton';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Notice } from '../ui/Notice';

export function ShedFacts({ shed }: { shed: Shed }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = useSession().user?.role === 'cowshed';

  return (
    <Card title={format.name(shed)}>
      {!shed.active && <Notice message={t('directory.closed')} />}
      <DetailRow label={t('directory.code')} value={shed.code} />
      <DetailRow
        label={t('directory.capacity')}
        value={format.number(shed.capacity)}
      />
      <DetailRow
        label={t('directory.cattle')}
        value={format.number(shed.cattleCount)}
      />
      <DetailRow
        label={t('directory.villages')}
        value={shed.villages.map(format.name).join(', ')}
      />
      <DetailRow
        label={t('status.role.supervisor')}
        value={shed.supervisor.name}
      />
      {(isOwn ? [shed.supervisor] : shed.keepers).map(({ name, phone }) => (
        <CallButton key={phone} name={name} phone={phone} />
      ))}
    </Card>
  );
}
