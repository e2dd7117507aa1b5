import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useRequestWords } from '@/hooks/useRequestWords';
import { colors, fodderTints, tints } from '@/styles/theme';
import type { FodderRequest } from '@/types/api';
import { Card } from '../ui/Card';
import { FODDER_ICONS } from '../ui/FodderTag';
import { ListRow } from '../ui/ListRow';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

interface RequestCardProps {
  request: FodderRequest;
  /** For a list that spans sheds. */
  showShed?: boolean;
}

export function RequestCard({
  request,
  showShed,
}: RequestCardProps): ReactElement {
  const format = useFormat();
  const words = useRequestWords();
  const { id, fodder, quantity, unit, rejectReason } = request;
  return (
    <Card onPress={() => router.push(`/requests/${id}`)}>
      {showShed && (
        <Text bold color={colors.heading}>
          {`${format.name(request.shed)} · ${format.name(request.villages)}`}
        </Text>
      )}
      <ListRow
        icon={FODDER_ICONS[fodder.category]}
        tint={fodderTints[fodder.category]}
        title={`${format.name(fodder)} · ${format.quantity(quantity, unit)}`}
        subtitle={`${words.frequency(request)}\n${words.period(request)}`}
        trailing={<StatusBadge status={request.status} />}
      />
      {rejectReason ? (
        <Text numberOfLines={2} color={tints.trouble.ink}>
          {words.reason(rejectReason)}
        </Text>
      ) : null}
    </Card>
  );
}
