import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '@/components/account/CodeForm';
import { LanguageChips } from '@/components/account/LanguageChips';
import { PhoneForm } from '@/components/account/PhoneForm';
import { Welcome } from '@/components/account/Welcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Layout';
import { usePhoneStep } from '@/hooks/usePhoneStep';

export default function SignIn(): ReactElement {
  const { t } = useTranslation();
  const step = usePhoneStep();
  return (
    <Welcome>
      <Card title={t('account.signIn.title')}>
        {step.sentTo ? (
          <CodeForm phone={step.sentTo} step={step} />
        ) : (
          <PhoneForm step={step} />
        )}
      </Card>
      <Button
        variant="plain"
        icon="lifebuoy"
        label={t('feedback.signedOut.title')}
        onPress={() => router.navigate('/sign-in-help')}
      />
      <Stack align="center">
        <LanguageChips />
      </Stack>
    </Welcome>
  );
}
