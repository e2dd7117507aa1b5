import { useTranslation } from 'react-i18next';
import { formatNumber } from '#rules/format';

/** Words a distance: "240 m", "3.2 km". */
export function useDistance(): (metres: number) => string {
  const { t } = useTranslation();
  return (metres) =>
    Math.round(metres) < 1000
      ? t('tracking.metres', { value: formatNumber(metres, 0) })
      : t('tracking.kilometres', { value: formatNumber(metres / 1000, 1) });
}
