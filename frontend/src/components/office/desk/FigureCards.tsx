import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FEEDBACK_LIMITS } from '#rules/feedback';
import { useFormat } from '@/hooks/useFormat';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { colors, radius, space } from '@/styles/theme';
import type { Schema } from '@/types/api';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { type DeskFilters, deskFilters } from './deskFilters';

const BARS_SHOWN = 4;

interface Bar {
  label: string;
  count: number;
  filters: DeskFilters;
}

/** A bar filters the list to its reports. */
function BarCard({
  title,
  bars,
}: {
  title: string;
  bars: Bar[];
}): ReactElement {
  const { t } = useOfficeTranslation();
  const format = useFormat();
  const most = Math.max(1, ...bars.map(({ count }) => count));
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Text bold color={colors.heading}>
        {title}
      </Text>
      {bars.length === 0 && (
        <Text variant="caption">{t('desk.figures.noBugs')}</Text>
      )}
      {bars.slice(0, BARS_SHOWN).map(({ label, count, filters }) => (
        <Touchable
          key={label}
          aria-label={`${label}: ${format.number(count)}`}
          onPress={() => deskFilters.set(filters)}
          style={styles.bar}
        >
          <Row spread>
            <Text variant="caption" color={colors.body}>
              {label}
            </Text>
            <Text bold style={{ flexShrink: 0 }}>
              {format.number(count)}
            </Text>
          </Row>
          <View style={styles.track}>
            <View
              style={[styles.fill, { width: `${(count / most) * 100}%` }]}
            />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

export function FigureCards({
  figures,
}: {
  figures: Schema<'DeskFiguresDto'>;
}): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const format = useFormat();
  const days = FEEDBACK_LIMITS.figureDays;

  function duration(minutes: number | null): string {
    if (minutes === null) return '–';
    if (minutes < 60) return t('desk.figures.minutes', { value: minutes });
    return minutes < 48 * 60
      ? t('desk.figures.hours', { value: format.number(minutes / 60, 1) })
      : t('desk.figures.days', { value: format.number(minutes / 1440, 1) });
  }

  return (
    <Row wrap gap="between" align="stretch">
      <BarCard
        title={t('desk.figures.open')}
        bars={figures.openByAge.map(({ age, count }) => ({
          label: t(`desk.age.${age}`),
          count,
          filters: { status: 'open', age },
        }))}
      />
      <Card style={styles.card}>
        <Text bold color={colors.heading}>
          {t('desk.figures.medians', { days })}
        </Text>
        {(['medianReplyMinutes', 'medianCloseMinutes'] as const).map((name) => (
          <Stack key={name} gap="xs" style={styles.median}>
            <Text variant="caption">{t(`desk.figures.${name}`)}</Text>
            <Text variant="figure">{duration(figures[name])}</Text>
          </Stack>
        ))}
      </Card>
      <BarCard
        title={t('desk.figures.byVersion', { days })}
        bars={figures.bugsByVersion.map(({ appVersion, count }) => ({
          label: appVersion || '–',
          count,
          filters: { kind: 'bug', appVersion },
        }))}
      />
      <BarCard
        title={t('desk.figures.byTopic', { days })}
        bars={figures.bugsByTopic.map(({ topic, count }) => ({
          label: app(`feedback.topic.${topic}.subject`),
          count,
          filters: { kind: 'bug', topic },
        }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 220, gap: 0 },
  bar: { justifyContent: 'center', gap: 2 },
  median: { paddingTop: space.page },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.chip },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.action },
});
