import { useTranslation } from 'react-i18next';
import type { Language } from '#rules/enums';
import { i18n } from '@/services/i18n';

export function useLanguage(): Language {
  return useTranslation('app', { i18n }).i18n.language === 'gu' ? 'gu' : 'en';
}
