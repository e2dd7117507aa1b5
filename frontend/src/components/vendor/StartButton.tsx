import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdvance } from '@/hooks/useAdvance';
import { useChooseVehicle, useVehicles } from '@/hooks/useVehicles';
import type { Delivery, Vehicle } from '@/types/api';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ListRow } from '../ui/ListRow';
import { Loading } from '../ui/Loading';
import { Text } from '../ui/Text';

/** With no vehicle chosen for today it asks for one, and then starts. */
export function StartButton({
  delivery,
}: {
  delivery: Delivery;
}): ReactElement {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const choose = useChooseVehicle();
  const advance = useAdvance(delivery);
  const [isAsking, setIsAsking] = useState(false);

  async function startWith(vehicle: Vehicle): Promise<void> {
    if (!(await choose.run(vehicle)).ok) return;
    setIsAsking(false);
    await advance.run('in_progress');
  }

  const isKnown = !vehicles.isLoading && !vehicles.error;
  return (
    <>
      <ErrorNotice error={advance.error} />
      <Button
        icon="play"
        label={t('proof.step.start')}
        busy={advance.isRunning}
        onPress={() =>
          vehicles.chosen ? void advance.run('in_progress') : setIsAsking(true)
        }
      />
      <Dialog
        visible={isAsking}
        title={t('proof.vehicle.first')}
        onClose={() => setIsAsking(false)}
      >
        {vehicles.isLoading && <Loading />}
        {isKnown && (
          <Text>
            {t(
              vehicles.items.length > 0
                ? 'proof.vehicle.firstHint'
                : 'proof.vehicle.noneHint',
            )}
          </Text>
        )}
        {vehicles.items.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            icon="truck-outline"
            title={vehicle.regNumber}
            subtitle={`${vehicle.type} · ${vehicle.driverName}`}
            onPress={() => void startWith(vehicle)}
          />
        ))}
        <ErrorNotice error={vehicles.error} onRetry={vehicles.refresh} />
        <ErrorNotice error={choose.error} />
        <Button
          variant="plain"
          label={t('common.cancel')}
          onPress={() => setIsAsking(false)}
        />
      </Dialog>
    </>
  );
}
