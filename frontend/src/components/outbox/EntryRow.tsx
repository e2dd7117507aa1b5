import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { Entry } from '@/services/outbox/items';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { STATUS_LOOKS } from '../ui/StatusBadge';

export function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function describe(): [icon: IconName, title: string, about: string] {
    switch (entry.kind) {
      case 'request':
        return [
          'clipboard-text-outline',
          t('outbox.item.request'),
          `${format.name(entry.label.fodder)}, ${format.quantity(entry.body.quantity, entry.body.unit)}`,
        ];
      case 'vehicle':
        return [
          'truck-outline',
          t('outbox.item.vehicle'),
          entry.label.regNumber,
        ];
      case 'status':
        return [
          STATUS_LOOKS[entry.status].icon,
          t(`status.name.${entry.status}`),
          format.name(entry.label.shed),
        ];
      case 'positions':
        return [
          'map-marker-path',
          t('outbox.item.positions'),
          format.name(entry.label.shed),
        ];
      case 'photo':
        return [
          'camera-outline',
          t(`outbox.item.${entry.body.kind}`),
          format.name(entry.label.shed),
        ];
      case 'feedback':
        return [
          'forum-outline',
          t(`outbox.item.${entry.body.kind}`),
          entry.body.subject,
        ];
      case 'reply':
        return ['reply-outline', t('outbox.item.reply'), entry.label.subject];
    }
  }

  const [icon, title, about] = describe();
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={`${about} · ${format.instant(entry.occurredAt)}`}
    />
  );
}
