import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FEEDBACK_LIMITS } from '#rules/feedback';
import { useSettledText } from '@/hooks/useSettledText';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useChangeReport, useReports } from '@/hooks/useReports';
import type { Report } from '@/types/reports';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { ListRow } from '../../ui/ListRow';
import { Loading } from '../../ui/Loading';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

interface DuplicateDialogProps {
  report: Report;
  onClose: () => void;
}

/** Until something is typed, it suggests the latest reports on the same topic. */
export function DuplicateDialog({
  report: { id, kind, topic },
  onClose,
}: DuplicateDialogProps): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useSettledText(typed);
  const found = useReports({ limit: 6, ...(q ? { q } : { kind, topic }) });
  const changing = useChangeReport();
  const others = found.items.filter(
    (other) => other.id !== id && other.duplicateOfId !== id,
  );

  async function choose(duplicateOfId: string): Promise<void> {
    if ((await changing.run({ id, duplicateOfId })).ok) onClose();
  }

  return (
    <Dialog visible title={t('desk.duplicate.mark')} onClose={onClose}>
      <Text>{t('desk.duplicate.explain')}</Text>
      <TextField
        label={t('desk.search')}
        placeholder={t('desk.searchHint')}
        maxLength={FEEDBACK_LIMITS.subject}
        value={typed}
        onChange={setTyped}
      />
      {found.isLoading && <Loading />}
      {!found.isLoading && others.length === 0 && (
        <Text variant="caption">{t('desk.noMatch')}</Text>
      )}
      {others.map((other) => (
        <ListRow
          key={other.id}
          title={other.subject}
          subtitle={`${other.reference} · ${app(`feedback.status.${other.status}`)}`}
          onPress={() => void choose(other.id)}
        />
      ))}
      <ErrorNotice error={changing.error ?? found.error} reportable={false} />
      <Button variant="plain" label={app('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
