import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#rules/phones';
import { useFormat } from '@/hooks/useFormat';
import { type OwnVehicle, useChooseVehicle } from '@/hooks/useVehicles';
import { tints } from '@/styles/theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconTile } from '../ui/IconTile';
import { Divider, Row, Stack } from '../ui/Layout';
import { StatusBadge } from '../ui/StatusBadge';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { DriverDialog } from './DriverDialog';

interface VehicleCardProps {
  vehicle: OwnVehicle;
  isChosen: boolean;
}

export function VehicleCard({
  vehicle,
  isChosen,
}: VehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const choose = useChooseVehicle();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card role="group" aria-label={vehicle.regNumber}>
      <Row gap="md">
        <IconTile
          icon="truck-outline"
          size={48}
          tint={isChosen ? tints.done : undefined}
        />
        <Stack grow gap="xs">
          <Text variant="section">{vehicle.regNumber}</Text>
          <Text variant="caption">
            {`${vehicle.type} · ${format.quantity(vehicle.capacityKg, 'kg')}`}
          </Text>
        </Stack>
      </Row>
      {isChosen && (
        <Row wrap>
          <Tag
            label={t('proof.vehicle.active')}
            icon="check-circle"
            tint={tints.done}
          />
          {vehicle.isWaiting && <StatusBadge status="waiting" />}
        </Row>
      )}
      <Divider />
      <DetailRow
        label={t('proof.vehicle.driverName')}
        value={vehicle.driverName}
      />
      <DetailRow
        label={t('proof.vehicle.driverPhone')}
        value={formatPhone(vehicle.driverPhone)}
      />
      <ErrorNotice error={choose.error} />
      {!isChosen && (
        <Button
          icon="check"
          label={t('proof.vehicle.use')}
          busy={choose.isRunning}
          onPress={() => void choose.run(vehicle)}
        />
      )}
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('proof.vehicle.editDriver')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DriverDialog vehicle={vehicle} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
