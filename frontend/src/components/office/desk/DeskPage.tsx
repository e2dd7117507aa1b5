import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeskExport, useDeskFigures } from '@/hooks/useDesk';
import { useSettledText } from '@/hooks/useSettledText';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useReports } from '@/hooks/useReports';
import { useStore } from '@/hooks/useStore';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Loading } from '../../ui/Loading';
import { QueryView } from '../../ui/QueryView';
import { OfficePage } from '../OfficePage';
import { deskFilters } from './deskFilters';
import { FigureCards } from './FigureCards';
import { FilterBar } from './FilterBar';
import { ReportTable } from './ReportTable';

export function DeskPage(): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const typed = useStore(deskFilters);
  const filters = {
    ...typed,
    q: useSettledText(typed.q ?? ''),
    appVersion: useSettledText(typed.appVersion ?? ''),
  };
  const reports = useReports(filters);
  const figures = useDeskFigures();
  const exporting = useDeskExport(filters);
  const emptiness = Object.values(filters).some(Boolean) ? 'noMatch' : 'empty';

  return (
    <OfficePage
      title={t('shell.section.desk')}
      subtitle={t('desk.subtitle')}
      actions={
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('desk.export')}
          busy={exporting.busyPath !== undefined}
          onPress={exporting.start}
        />
      }
    >
      <ErrorNotice error={exporting.error} />
      <QueryView query={figures}>
        {(data) => <FigureCards figures={data} />}
      </QueryView>
      <FilterBar filters={typed} />
      <ErrorNotice error={reports.error} onRetry={reports.refresh} />
      {reports.isLoading && <Loading />}
      {reports.items.length > 0 && <ReportTable reports={reports.items} />}
      {reports.items.length === 0 && !reports.isLoading && !reports.error && (
        <EmptyState
          icon="forum-outline"
          title={t(`desk.${emptiness}`)}
          message={t(`desk.${emptiness}Hint`)}
        />
      )}
      {reports.hasMore && (
        <Button
          variant="secondary"
          label={app('common.showMore')}
          busy={reports.isLoadingMore}
          onPress={reports.loadMore}
        />
      )}
    </OfficePage>
  );
}
