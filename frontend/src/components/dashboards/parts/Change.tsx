import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, tints } from '@/styles/theme';

interface ChangeProps {
  now: number | null;
  before: number | null;
  show: (value: number) => string;
  /** Which way is good news. Without one, neither is. */
  better?: 'up' | 'down';
  /** For a dark tile, where red and green can't be read. */
  ink?: string;
}

/** A figure against the period before. Two that read the same have not changed. */
export function Change({
  now,
  before,
  show,
  better,
  ink,
}: ChangeProps): ReactElement | null {
  const { t } = useTranslation();
  if (before === null) return null;
  if (now === null || show(now) === show(before))
    return (
      <Text variant="caption" color={ink}>
        {t('analytics.change.before', {
          value: show(before),
        })}
      </Text>
    );

  const way = now > before ? 'up' : 'down';
  const tint = way === better ? tints.done : tints.trouble;
  const color = ink ?? (better ? tint.ink : colors.quiet);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={`arrow-${way}-bold`} size={17} color={color} />
      <Text variant="caption" bold color={color}>
        {t(`analytics.change.${way}`, { value: show(before) })}
      </Text>
    </Row>
  );
}
