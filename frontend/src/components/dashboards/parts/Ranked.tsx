import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { Ranking } from '@/hooks/useFigures';
import { colors, space } from '@/styles/theme';
import type { BreakdownRow } from '@/types/analytics';

/** In place of a chart or table with no rows. */
export function Nothing({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" align="center" style={{ paddingVertical: space.md }}>
      <Icon name="barley-off" size={28} color={colors.fieldBorder} />
      <Text center color={colors.quiet}>
        {message ?? t('analytics.nothing')}
      </Text>
    </Stack>
  );
}

interface RankedProps {
  ranking: Ranking;
  children: (rows: BreakdownRow[]) => ReactNode;
}

/** The top rows, which stay in view while "show all" loads the rest. */
export function Ranked({ ranking, children }: RankedProps): ReactElement {
  const { t } = useTranslation();
  const { top, all, isLong, toggle } = ranking;
  return (
    <QueryView query={top} hideOfflineTag>
      {(rows) =>
        rows.length === 0 ? (
          <Nothing />
        ) : (
          <>
            {children(all?.data ?? rows)}
            <ErrorNotice error={all?.error} onRetry={all?.refresh} />
            {isLong && (
              <Button
                variant="plain"
                icon={all ? 'chevron-up' : 'chevron-down'}
                label={t(`analytics.chart.${all ? 'showFewer' : 'showAll'}`)}
                busy={all && !all.data && !all.error}
                onPress={toggle}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
