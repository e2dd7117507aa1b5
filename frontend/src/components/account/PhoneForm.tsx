import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhoneStep } from '@/hooks/usePhoneStep';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { TextField } from '../ui/TextField';

export function PhoneForm({ step }: { step: PhoneStep }): ReactElement {
  const { t } = useTranslation();
  const send = (): void => void step.send();
  return (
    <>
      <TextField
        label={t('account.signIn.phone')}
        hint={t('account.signIn.phoneHint')}
        keypad="tel"
        autoComplete="tel"
        enterKeyHint="send"
        value={step.phone}
        problem={step.problem}
        onChange={step.setPhone}
        onSubmitEditing={send}
      />
      <ErrorNotice error={step.error} />
      <Button
        label={t('account.signIn.sendCode')}
        busy={step.isSending}
        onPress={send}
      />
    </>
  );
}
