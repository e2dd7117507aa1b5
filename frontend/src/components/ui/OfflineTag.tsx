import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { tints } from '@/styles/theme';
import { Row } from './Layout';
import { Tag } from './Tag';
import { Text } from './Text';

/** Shows only while offline, with the age of the cached data. */
export function OfflineTag({
  loadedAt,
}: {
  loadedAt: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (useConnection().isOnline) return null;
  return (
    <Row wrap>
      <Tag
        label={t('common.offline')}
        icon="cloud-off-outline"
        tint={tints.closed}
      />
      {loadedAt > 0 && (
        <Text variant="caption">
          {t('common.updated', { age: format.age(new Date(loadedAt), now) })}
        </Text>
      )}
    </Row>
  );
}
