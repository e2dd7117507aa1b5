import type { ReactElement } from 'react';
import type { SummaryPanelProps } from '@/components/dashboards/panels/ReceivedPanel';
import { Panel } from '@/components/dashboards/parts/Panel';
import { Nothing } from '@/components/dashboards/parts/Ranked';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { useLatestWarned } from '@/hooks/useFigures';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useOpenRows } from '@/hooks/useSelection';
import { RowsTable } from './RowsTable';

export function WarningsPanel({
  selection,
  summary,
}: SummaryPanelProps): ReactElement {
  const { t } = useOfficeTranslation();
  const words = useFigureWords();
  const openRows = useOpenRows();
  const query = useLatestWarned(selection);
  const drill = { ...selection, figure: 'warned' } as const;
  return (
    <Panel
      title={t('programme.warnings.title')}
      subtitle={words.deliveries(summary.counts.warned)}
      explanation={words.explanation('warned')}
    >
      <QueryView query={query} hideOfflineTag>
        {({ items, nextCursor }) =>
          items.length === 0 ? (
            <Nothing message={t('programme.warnings.none')} />
          ) : (
            <>
              <RowsTable drill={drill} selection={selection} rows={items} />
              {nextCursor && (
                <Button
                  variant="plain"
                  icon="chevron-right"
                  label={t('programme.warnings.all')}
                  onPress={() => openRows(drill)}
                />
              )}
            </>
          )
        }
      </QueryView>
    </Panel>
  );
}
