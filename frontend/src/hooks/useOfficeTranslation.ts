import { useTranslation, type UseTranslationResponse } from 'react-i18next';
import { enOffice } from '@/locales/en/office';
import { guOffice } from '@/locales/gu/office';
import { i18n } from '@/services/i18n';

i18n.addResourceBundle('en', 'office', enOffice);
i18n.addResourceBundle('gu', 'office', guOffice);

/** For web-only code: importing this brings in the back office's dictionaries. */
export function useOfficeTranslation(): UseTranslationResponse<
  'office',
  undefined
> {
  return useTranslation('office');
}
