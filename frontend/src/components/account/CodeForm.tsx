import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits';
import { formatPhone } from '#rules/phones';
import { useApiAction } from '@/hooks/useApiAction';
import type { PhoneStep } from '@/hooks/usePhoneStep';
import { signIn } from '@/services/session/auth';
import { Button } from '../ui/Button';
import { CodeInput } from '../ui/CodeInput';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface CodeFormProps {
  phone: string;
  step: PhoneStep;
}

export function CodeForm({ phone, step }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [note, setNote] = useState<'incomplete' | 'sentAgain'>();
  const check = useApiAction((typed: string) => signIn(phone, typed));

  async function submit(typed: string): Promise<void> {
    if (typed.length < LIMITS.codeLength) return setNote('incomplete');
    const result = await check.run(typed);
    // After a lost connection the code stays, ready for another tap.
    if (!result.ok && result.error?.code === 'wrong_sign_in_code') setCode('');
  }

  function type(typed: string): void {
    setCode(typed);
    setNote(undefined);
    check.reset();
  }

  async function resend(): Promise<void> {
    type('');
    if (await step.send()) setNote('sentAgain');
  }

  return (
    <>
      <Text>
        {t('account.signIn.sentTo', {
          phone: formatPhone(phone).replaceAll(' ', '\u00a0'),
        })}
      </Text>
      <CodeInput
        autoFocus
        label={t('account.signIn.code')}
        error={
          note === 'incomplete'
            ? t('account.signIn.codeIncomplete', { limit: LIMITS.codeLength })
            : undefined
        }
        value={code}
        onChange={type}
        onFilled={(typed) => void submit(typed)}
      />
      <ErrorNotice error={check.error ?? step.error} />
      {note === 'sentAgain' && (
        <Notice kind="success" message={t('account.signIn.sentAgain')} />
      )}
      <Button
        label={t('account.signIn.title')}
        busy={check.isRunning}
        onPress={() => void submit(code)}
      />
      <Row wrap gap="xs">
        <Button
          grow
          variant="plain"
          label={t('account.signIn.resend')}
          busy={step.isSending}
          onPress={() => void resend()}
        />
        <Button
          grow
          variant="plain"
          label={t('account.signIn.changeNumber')}
          onPress={step.changeNumber}
        />
      </Row>
    </>
  );
}
