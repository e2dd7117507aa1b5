import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RingPlot } from '@/components/charts/Plot';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useOpenRows } from '@/hooks/useSelection';
import { colors } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { CHART_COLORS } from '../colors';
import { DayPanel } from '../parts/DayPanel';
import { Nothing } from '../parts/Ranked';
import { StatusSplit } from '../parts/StatusSplit';

export function ProgressPanel({
  vendor,
}: {
  vendor: Schema<'VendorDashboardDto'>;
}): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const { day, deliveries } = vendor.todayLoad;
  const arrived =
    vendor.trend.find(({ id }) => id === day)?.counts.arrived ?? 0;
  return (
    <DayPanel day={day}>
      {deliveries === 0 ? (
        <Nothing message={t('analytics.day.nothing')} />
      ) : (
        <Touchable
          onPress={() => openRows({ from: day, to: day, figure: 'arrived' })}
        >
          <Row gap="md">
            <RingPlot
              share={arrived / deliveries}
              color={CHART_COLORS.good}
              size={96}
            >
              <Icon
                name={
                  arrived === deliveries ? 'check-bold' : 'truck-check-outline'
                }
                size={34}
                color={CHART_COLORS.good}
              />
            </RingPlot>
            <Stack grow style={{ gap: 0 }}>
              <Text variant="title">{words.outOf(arrived, deliveries)}</Text>
              <Text color={colors.quiet}>
                {t(
                  `analytics.vendor.${arrived === deliveries ? 'allDone' : 'done'}`,
                )}
              </Text>
            </Stack>
          </Row>
        </Touchable>
      )}
      <Button
        variant={arrived < deliveries ? 'primary' : 'secondary'}
        icon="truck-fast-outline"
        label={t('analytics.vendor.open')}
        onPress={() => router.navigate('/vendor/deliveries')}
      />
      {deliveries > 0 && <StatusSplit day={day} counts={vendor.today} />}
    </DayPanel>
  );
}
