import { useTranslation } from 'react-i18next';
import { FODDER_CATEGORIES } from '#rules/enums';
import { fodderTints } from '@/styles/theme';
import type { Series } from '../charts/types';

/** Dry, then green, as the bars stack them. */
export function useFodderSeries(): Series[] {
  const { t } = useTranslation();
  return FODDER_CATEGORIES.map((category) => ({
    label: t(`analytics.category.${category}`),
    color: fodderTints[category].solid,
  }));
}
