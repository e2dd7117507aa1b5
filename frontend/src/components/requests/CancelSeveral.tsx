import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { Delivery } from '@/types/api';
import { CancelDialog } from '../deliveries/CancelDialog';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Dialog } from '../ui/Dialog';

interface CancelSeveralProps {
  open: Delivery[];
  onClose: () => void;
}

/** Asks which deliveries, and then why. */
export function CancelSeveral({
  open,
  onClose,
}: CancelSeveralProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [ticked, setTicked] = useState<string[]>([]);
  const [isChosen, setIsChosen] = useState(false);
  const openIds = open.map(({ id }) => id);
  // One that has arrived meanwhile would make the server refuse them all.
  const ids = ticked.filter((id) => openIds.includes(id));
  const hasAll = ids.length === open.length;

  if (isChosen && ids.length > 0)
    return (
      <CancelDialog
        ids={ids}
        onCancelled={onClose}
        onClose={() => setIsChosen(false)}
      />
    );
  return (
    <Dialog
      visible
      title={t('requests.schedule.chooseTitle')}
      onClose={onClose}
    >
      <Button
        variant="secondary"
        label={t(`requests.schedule.${hasAll ? 'chooseNone' : 'chooseAll'}`)}
        onPress={() => setTicked(hasAll ? [] : openIds)}
      />
      <ChipGroup
        multiple
        hideLabel
        label={t('requests.form.deliveryDates')}
        options={open.map(({ id, scheduledDate }) => ({
          value: id,
          label: format.day(scheduledDate, { weekday: true }),
        }))}
        value={ids}
        onChange={setTicked}
      />
      <Button
        label={t('requests.schedule.next', { count: ids.length })}
        disabled={ids.length === 0}
        onPress={() => setIsChosen(true)}
      />
      <Button variant="plain" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}
