import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DirectoryKind } from '#rules/directory';
import {
  type AdminRecords,
  useSaveRecord,
} from '@/hooks/office/useAdminRecords';
import { useOfficeTranslation } from '@/hooks/useOfficeTranslation';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Layout';
import { applicable, bodyOf, valuesOf } from './fields';
import { FormInput } from './FormInput';
import { SaveProblem } from './SaveProblem';
import { useKind } from './useKind';

interface RecordFormProps<Kind extends DirectoryKind> {
  kind: Kind;
  /** Absent for a new one. */
  record: AdminRecords[Kind] | undefined;
  onSaved: (record: AdminRecords[Kind]) => void;
  onClose: () => void;
}

export function RecordForm<Kind extends DirectoryKind>({
  kind,
  record,
  onSaved,
  onClose,
}: RecordFormProps<Kind>): ReactElement {
  const { t } = useOfficeTranslation();
  const { t: app } = useTranslation();
  const { fields, labelOf } = useKind(kind);
  const [stored] = useState(() => valuesOf(fields, record));
  const [values, setValues] = useState(stored);
  const [refused, setRefused] = useState(stored);
  const [isLeaving, setIsLeaving] = useState(false);
  const saving = useSaveRecord(kind);

  async function save(): Promise<void> {
    const body = bodyOf(fields, values, record && stored);
    const result = await saving.run({ id: record?.id, body });
    if (result.ok) onSaved(result.data);
    else setRefused(values);
  }
  const leave = (): void =>
    values === stored ? onClose() : setIsLeaving(true);

  return (
    <Dialog
      visible
      title={record ? labelOf(record) : t(`directory.add.${kind}`)}
      onClose={leave}
    >
      {applicable(fields, values).map((field) => {
        const { name } = field;
        return (
          <FormInput
            key={name}
            field={field}
            value={values[name]}
            problem={
              values[name] === refused[name] ? saving.fields[name] : undefined
            }
            onChange={(value) => setValues({ ...values, [name]: value })}
            onSubmit={() => void save()}
          />
        );
      })}
      <SaveProblem error={saving.error} />
      <Row>
        <Button
          grow
          variant="secondary"
          label={app('common.cancel')}
          onPress={leave}
        />
        <Button
          grow
          label={t('directory.save')}
          busy={saving.isRunning}
          onPress={() => void save()}
        />
      </Row>
      <Confirm
        danger
        visible={isLeaving}
        title={t('directory.discard.title')}
        confirmLabel={t('directory.discard.action')}
        onConfirm={onClose}
        onClose={() => setIsLeaving(false)}
      />
    </Dialog>
  );
}
