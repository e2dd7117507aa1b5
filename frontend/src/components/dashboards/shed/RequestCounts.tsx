import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { STATUS_LOOKS } from '@/components/ui/StatusBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, tints } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { Grid } from '../parts/Grid';
import { Panel } from '../parts/Panel';

const STATUSES = ['pending', 'approved', 'rejected'] as const;

export function RequestCounts({
  counts,
}: {
  counts: Schema<'RequestCountsDto'>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Panel
      title={t('analytics.shed.requests')}
      explanation={t('analytics.explanation.requests')}
    >
      <Grid min={70}>
        {STATUSES.map((status) => {
          const { icon, tone } = STATUS_LOOKS[status];
          const { ink, fill, line } = tints[tone];
          const label = t(`status.name.${status}`);
          return (
            <Touchable
              key={status}
              aria-label={`${label}, ${counts[status]}`}
              onPress={() =>
                router.navigate({
                  pathname: '/shed/requests',
                  params: { status },
                })
              }
              style={[
                styles.tile,
                { backgroundColor: fill, borderColor: line },
              ]}
            >
              <Icon name={icon} size={26} color={ink} />
              <Text variant="figure" color={ink}>
                {format.number(counts[status])}
              </Text>
              <Text variant="caption" bold center color={ink}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Grid>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
