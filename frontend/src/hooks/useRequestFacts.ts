import { useTranslation } from 'react-i18next';
import type { FodderRequest } from '@/types/api';
import { useFormat } from './useFormat';
import { useRequestWords } from './useRequestWords';

/** All that a shed can edit in a request, in words and always in one order. */
export function useRequestFacts(): (
  request: FodderRequest,
) => { label: string; value: string }[] {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useRequestWords();
  return (request) => [
    { label: t('requests.field.fodder'), value: format.name(request.fodder) },
    {
      label: t('requests.field.quantity'),
      value: format.quantity(request.quantity, request.unit),
    },
    { label: t('requests.field.frequency'), value: words.frequency(request) },
    { label: t('requests.field.dates'), value: words.period(request) },
    { label: t('requests.field.note'), value: request.note },
  ];
}
