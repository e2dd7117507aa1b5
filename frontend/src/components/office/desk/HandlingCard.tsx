import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useDeskStaff } from '@/hooks/useDesk';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { useChangeReport } from '@/hooks/useReports';
import type { Schema } from '@/types/api';
import type { ShownReport } from '@/types/reports';
import { CloseReport } from '../../feedback/CloseReport';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { ListRow } from '../../ui/ListRow';
import { Select } from '../../ui/Select';
import { DuplicateDialog } from './DuplicateDialog';

export function HandlingCard({
  report,
}: {
  report: ShownReport;
}): ReactElement {
  const { t } = useOfficeTranslation();
  const staff = useDeskStaff();
  const changing = useChangeReport();
  const [isMarking, setIsMarking] = useState(false);
  const { id, original, duplicates = [] } = report;

  const rowOf = (
    other: Schema<'RelatedFeedbackDto'>,
    relation: 'of' | 'follower',
  ): ReactElement => (
    <ListRow
      key={other.id}
      icon="content-copy"
      title={t(`desk.duplicate.${relation}`, { reference: other.reference })}
      subtitle={other.subject}
      onPress={() => router.navigate(`/office/desk/${other.id}`)}
    />
  );

  return (
    <Card>
      <Select
        label={t('desk.field.assigneeId')}
        value={report.assigneeId ?? ''}
        options={[
          { value: '', label: t('desk.nobody') },
          ...staff.map((user) => ({ value: user.id, label: user.name })),
        ]}
        onChange={(chosen) =>
          void changing.run({ id, assigneeId: chosen || null })
        }
      />
      {original && rowOf(original, 'of')}
      {duplicates.map((other) => rowOf(other, 'follower'))}
      <ErrorNotice error={changing.error} />
      <CloseReport report={report} />
      <Button
        variant="plain"
        icon="content-copy"
        label={t(`desk.duplicate.${original ? 'unmark' : 'mark'}`)}
        onPress={() =>
          original
            ? void changing.run({ id, duplicateOfId: null })
            : setIsMarking(true)
        }
      />
      {isMarking && (
        <DuplicateDialog report={report} onClose={() => setIsMarking(false)} />
      )}
    </Card>
  );
}
