import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NotificationType } from '#rules/enums';
import { useFormat } from '@/hooks/useFormat';
import { openNotification } from '@/services/push/openNotification';
import type { InboxItem } from '@/services/push/PushGateway';
import { colors, tints } from '@/styles/theme';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row, Stack } from '../ui/Layout';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

/** Neutral, since one type brings both good news and bad. */
const ICONS: Record<NotificationType, IconName> = {
  request_submitted: 'clipboard-text-outline',
  request_decided: 'clipboard-text-outline',
  delivery_status: 'truck-outline',
  verification: 'file-search-outline',
  feedback_reply: 'forum-outline',
};

export function NotificationCard({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      onPress={() => openNotification(item)}
      style={!item.read && styles.unread}
    >
      <Row gap="md" align="flex-start">
        <IconTile
          icon={ICONS[item.type]}
          tint={item.read ? tints.closed : undefined}
        />
        <Stack grow gap="xs">
          <Text bold>{item.title}</Text>
          <Text numberOfLines={4}>{item.body}</Text>
          <Row wrap spread>
            <Text variant="caption">{format.time(item.createdAt)}</Text>
            {!item.read && (
              <Tag
                label={t('notifications.new')}
                icon="bell-ring-outline"
                tint={tints.waiting}
              />
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ unread: { borderColor: colors.action } });
