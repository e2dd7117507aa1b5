import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_CHOICES } from '@/constants/languages';
import { useLanguage } from '@/hooks/useLanguage';
import { chooseLanguage } from '@/services/language';
import { ChipGroup } from '../ui/ChipGroup';

export function LanguageChips(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <ChipGroup
      hideLabel
      label={t('account.language')}
      options={LANGUAGE_CHOICES.map((choice) => ({
        ...choice,
        icon: choice.value === language ? 'check' : undefined,
      }))}
      value={language}
      onChange={chooseLanguage}
    />
  );
}
