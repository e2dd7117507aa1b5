import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalAction } from '@/hooks/useApiAction';
import { Confirm } from '../ui/Confirm';

interface DraftOfferProps {
  hasDraft: boolean;
  fill: () => Promise<void> | void;
  onDone: () => void;
}

/** Fills an empty form at once, and asks before it replaces a draft. */
export function DraftOffer({
  hasDraft,
  fill,
  onDone,
}: DraftOfferProps): ReactElement {
  const { t } = useTranslation();
  const [mustAsk] = useState(hasDraft);
  const filling = useLocalAction(async () => fill());

  async function accept(): Promise<void> {
    if ((await filling.run()).ok) onDone();
  }

  const acceptUnasked = useEffectEvent(accept);
  useEffect(() => {
    if (!mustAsk) void acceptUnasked();
  }, [mustAsk]);

  return (
    <Confirm
      visible={mustAsk || filling.error !== null}
      title={t('requests.form.replaceTitle')}
      message={t('requests.form.replaceMessage')}
      confirmLabel={t('requests.form.replace')}
      busy={filling.isRunning}
      error={filling.error}
      onConfirm={() => void accept()}
      onClose={onDone}
    />
  );
}
