import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useEditRequest } from '@/hooks/useRequests';
import { toDraft } from '@/services/requestDraft';
import type { FodderRequest } from '@/types/api';
import { NeedsConnection } from '../deliveries/NeedsConnection';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FormScreen } from './FormScreen';
import { RequestFormFields } from './RequestFormFields';

export function EditRequestForm({
  request,
}: {
  request: FodderRequest;
}): ReactElement {
  const { t } = useTranslation();
  const { id } = request;
  const form = useRequestForm(`request ${id}`, toDraft(request));
  const editing = useEditRequest();

  async function save(): Promise<void> {
    const fields = form.check();
    if (!fields) return;
    if (form.isStarted) {
      const result = await editing.run({ id, ...fields });
      if (!result.ok) return form.refuse(result.error?.fields);
      form.clear();
    }
    router.dismissTo(`/requests/${id}`);
  }

  return (
    <FormScreen title={t('requests.edit.title')} form={form}>
      <NeedsConnection />
      <RequestFormFields form={form} editedId={id} />
      {!editing.error?.fields && <ErrorNotice error={editing.error} />}
      <Button
        icon="check"
        label={t('requests.edit.save')}
        busy={editing.isRunning}
        onPress={() => void save()}
      />
      {form.isStarted && (
        <Button
          variant="plain"
          label={t('requests.edit.undo')}
          onPress={form.clear}
        />
      )}
    </FormScreen>
  );
}
