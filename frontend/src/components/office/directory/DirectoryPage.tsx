import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectoryKind } from '#rules/directory';
import { LIMITS } from '#rules/limits';
import {
  type AdminRecords,
  useAdminRecords,
} from '@/hooks/office/useAdminRecords';
import { useSettledText } from '@/hooks/useSettledText';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useSession } from '@/hooks/useSession';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Loading } from '../../ui/Loading';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';
import { OfficePage } from '../OfficePage';
import { ActiveDialog } from './ActiveDialog';
import { RecordForm } from './RecordForm';
import { RecordTable } from './RecordTable';
import { useKind } from './useKind';

type Kept = AdminRecords[DirectoryKind];

type Step =
  { name: 'form'; record?: Kept } | { name: 'toggle' | 'saved'; record: Kept };

export function DirectoryPage({ kind }: { kind: DirectoryKind }): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const canEdit = !useSession().user?.readOnly;
  const { labelOf } = useKind(kind);
  const [search, setSearch] = useState('');
  const [step, setStep] = useState<Step>();
  const q = useSettledText(search.trim());
  const query = useAdminRecords(kind, { q });
  const close = (): void => setStep(undefined);

  const actions = {
    edit: (record: Kept) => setStep({ name: 'form', record }),
    toggle: (record: Kept) => setStep({ name: 'toggle', record }),
  };

  function records(): ReactElement {
    if (query.error)
      return <ErrorNotice error={query.error} onRetry={query.refresh} />;
    if (query.isLoading) return <Loading />;
    if (query.items.length > 0)
      return (
        <RecordTable
          kind={kind}
          records={query.items}
          actions={canEdit ? actions : undefined}
        />
      );
    const reason = q ? 'noMatch' : 'empty';
    return (
      <EmptyState
        icon={q ? 'magnify' : 'table'}
        title={t(`directory.${reason}.title`)}
        message={q || canEdit ? t(`directory.${reason}.message`) : undefined}
      />
    );
  }

  return (
    <OfficePage
      title={t(`shell.section.${kind}`)}
      subtitle={canEdit ? t('directory.howToEdit') : undefined}
      actions={
        canEdit && (
          <>
            <Button
              variant="secondary"
              icon="file-upload-outline"
              label={t('directory.import.open')}
              onPress={() => router.push(`/office/${kind}/import`)}
            />
            <Button
              icon="plus"
              label={t(`directory.add.${kind}`)}
              onPress={() => setStep({ name: 'form' })}
            />
          </>
        )
      }
    >
      <TextField
        label={t('directory.search.label')}
        placeholder={t(`directory.search.${kind}`)}
        maxLength={LIMITS.nameLength}
        value={search}
        onChange={setSearch}
      />
      {step?.name === 'saved' && (
        <Notice
          kind="success"
          message={t('directory.saved', { name: labelOf(step.record) })}
        />
      )}
      {records()}
      {query.hasMore && (
        <Button
          variant="secondary"
          label={app('common.showMore')}
          busy={query.isLoadingMore}
          onPress={query.loadMore}
        />
      )}
      {step?.name === 'form' && (
        <RecordForm
          kind={kind}
          record={step.record}
          onSaved={(record) => setStep({ name: 'saved', record })}
          onClose={close}
        />
      )}
      {step?.name === 'toggle' && (
        <ActiveDialog kind={kind} record={step.record} onClose={close} />
      )}
    </OfficePage>
  );
}
