import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Welcome } from '@/components/account/Welcome';
import { SignedOutForm } from '@/components/feedback/SignedOutForm';
import { goBack } from '@/components/shell/Header';
import { Button } from '@/components/ui/Button';

export default function SignInHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <Welcome>
      <SignedOutForm />
      <Button
        variant="plain"
        icon="arrow-left"
        label={t('common.back')}
        onPress={goBack}
      />
    </Welcome>
  );
}
