import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Welcome } from '@/components/account/Welcome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LANGUAGE_CHOICES } from '@/constants/languages';
import { chooseLanguage } from '@/services/language';

export default function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const title = LANGUAGE_CHOICES.map(({ value }) =>
    t('account.language', { lng: value }),
  ).join(' / ');
  return (
    <Welcome>
      <Card title={title}>
        {LANGUAGE_CHOICES.map(({ value, label }) => (
          <Button
            key={value}
            variant="secondary"
            label={label}
            onPress={() => chooseLanguage(value)}
          />
        ))}
      </Card>
    </Welcome>
  );
}
