import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/styles/theme';

export function AsOf({ loadedAt }: { loadedAt: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="xs">
      <Icon name="update" size={16} color={colors.quiet} />
      <Text variant="caption">
        {t('analytics.asOf', { time: format.instant(new Date(loadedAt)) })}
      </Text>
    </Row>
  );
}
