import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFigureWords } from '@/hooks/useFigureWords';
import { type AnyRow, useRows } from '@/hooks/useRows';
import { colors, radius, space, tints } from '@/styles/theme';
import { RowBadges } from './RowBadges';
import { RowsSummary } from './RowsSummary';
import { useListWords } from './useListWords';
import { type RowLine, useRowLines } from './useRowLines';

function RowCard({ row, line }: { row: AnyRow; line: RowLine }): ReactElement {
  return (
    <Card testID="row" onPress={line.open} style={styles.card}>
      <Row align="flex-start">
        <Stack grow style={styles.words}>
          <Text bold>{line.name}</Text>
          <Text variant="caption">
            {[line.when, line.about].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Icon name="chevron-right" color={colors.quiet} />
      </Row>
      <Row spread wrap>
        {line.value ? <Text variant="section">{line.value}</Text> : null}
        <RowBadges row={row} />
      </Row>
      {line.notes.map((note) => (
        <Text key={note} variant="caption" color={tints.waiting.ink}>
          {note}
        </Text>
      ))}
    </Card>
  );
}

/** The rows behind any number on a dashboard. */
export function RowsScreen(): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const lists = useListWords();
  const rows = useRows();
  const lineOf = useRowLines(rows);
  return (
    <Screen
      scroll={false}
      title={lists.title(rows.drill)}
      subtitle={rows.isCurrent ? undefined : words.period(rows.selection)}
    >
      <PagedList
        query={rows.query}
        header={<RowsSummary rows={rows} />}
        renderItem={(row) => <RowCard row={row} line={lineOf(row)} />}
        empty={{
          icon: 'text-box-search-outline',
          title: t('analytics.rows.empty'),
          message: t('analytics.rows.emptyHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.between, borderRadius: radius.header },
  words: { gap: 0 },
});
