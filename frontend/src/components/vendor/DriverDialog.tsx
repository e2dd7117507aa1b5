import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldProblems } from '#rules/errors';
import { LIMITS } from '#rules/limits';
import { formatPhone, normalizePhone } from '#rules/phones';
import { textProblem } from '#rules/text';
import { useSaveDriver } from '@/hooks/useVehicles';
import type { Vehicle } from '@/types/api';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorNotice } from '../ui/ErrorNotice';
import { TextField } from '../ui/TextField';

interface DriverDialogProps {
  vehicle: Vehicle;
  onClose: () => void;
}

export function DriverDialog({
  vehicle,
  onClose,
}: DriverDialogProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(vehicle.driverName);
  const [phone, setPhone] = useState(formatPhone(vehicle.driverPhone));
  const [hasTried, setHasTried] = useState(false);
  const saving = useSaveDriver();

  const driverPhone = normalizePhone(phone);
  const problems: FieldProblems = {
    driverName: textProblem(name, { max: LIMITS.nameLength }),
    driverPhone: driverPhone ? undefined : 'invalid_phone',
  };
  const shown = { ...(hasTried && problems), ...saving.fields };

  async function save(): Promise<void> {
    setHasTried(true);
    if (problems.driverName || !driverPhone) return;
    const { ok } = await saving.run({
      id: vehicle.id,
      driverName: name.trim(),
      driverPhone,
    });
    if (ok) onClose();
  }

  return (
    <Dialog visible title={vehicle.regNumber} onClose={onClose}>
      <TextField
        label={t('proof.vehicle.driverName')}
        value={name}
        onChange={setName}
        problem={shown.driverName}
        limits={{ too_long: LIMITS.nameLength }}
      />
      <TextField
        label={t('proof.vehicle.driverPhone')}
        keypad="tel"
        value={phone}
        onChange={setPhone}
        problem={shown.driverPhone}
      />
      <ErrorNotice error={saving.error} />
      <Button
        label={t('proof.vehicle.save')}
        busy={saving.isRunning}
        onPress={() => void save()}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
