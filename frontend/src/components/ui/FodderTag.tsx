import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FodderCategory } from '#rules/enums';
import { colors, fodderTints } from '@/styles/theme';
import { Tag } from './Tag';

export const FODDER_ICONS = { green: 'grass', dry: 'barley' } as const;

interface FodderTagProps {
  category: FodderCategory;
  /** The fodder's name. Without one, the tag names the category. */
  name?: string;
}

/** Outlined, so that it is not taken for the filled status beside it. */
export function FodderTag({ category, name }: FodderTagProps): ReactElement {
  const { t } = useTranslation();
  const { ink, solid } = fodderTints[category];
  return (
    <Tag
      label={name ?? t(`status.category.${category}`)}
      icon={FODDER_ICONS[category]}
      tint={{ ink, line: solid, fill: colors.card }}
    />
  );
}
