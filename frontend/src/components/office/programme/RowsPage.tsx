import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsSummary } from '@/components/dashboards/rows/RowsSummary';
import { useListWords } from '@/components/dashboards/rows/useListWords';
import { goBack } from '@/components/shell/Header';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Loading } from '@/components/ui/Loading';
import { useFigureWords } from '@/hooks/useFigureWords';
import { useRows } from '@/hooks/useRows';
import { OfficePage } from '../OfficePage';
import { RowsTable } from './RowsTable';

/** The rows behind any number of the Programme. */
export function RowsPage(): ReactElement {
  const { t } = useTranslation();
  const words = useFigureWords();
  const lists = useListWords();
  const rows = useRows();
  const { drill, selection, query } = rows;

  function list(): ReactElement {
    if (query.error)
      return <ErrorNotice error={query.error} onRetry={query.refresh} />;
    if (query.isLoading) return <Loading />;
    return query.items.length > 0 ? (
      <RowsTable drill={drill} selection={selection} rows={query.items} />
    ) : (
      <EmptyState
        icon="text-box-search-outline"
        title={t('analytics.rows.empty')}
        message={t('analytics.rows.emptyHint')}
      />
    );
  }

  return (
    <OfficePage
      title={lists.title(drill)}
      subtitle={rows.isCurrent ? undefined : words.period(selection)}
      onBack={goBack}
    >
      <RowsSummary rows={rows} />
      {list()}
      {query.hasMore && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          busy={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
    </OfficePage>
  );
}
