import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '@/hooks/useQueuedRequests';
import { useRequestForm } from '@/hooks/useRequestForm';
import { useToday } from '@/hooks/useToday';
import { blankDraft, NEW_REQUEST_DRAFT } from '@/services/requestDraft';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { ErrorNotice } from '../ui/ErrorNotice';
import { OfflineTag } from '../ui/OfflineTag';
import { FormScreen } from './FormScreen';
import { Prefill } from './Prefill';
import { RequestFormFields } from './RequestFormFields';

export function NewRequestForm(): ReactElement {
  const { t } = useTranslation();
  const form = useRequestForm(NEW_REQUEST_DRAFT, blankDraft(useToday()));
  const sending = useSendRequest();
  const [isClearing, setIsClearing] = useState(false);

  async function send(): Promise<void> {
    const body = form.check();
    if (!body) return;
    const fodder = {
      name: form.fodder?.nameEn ?? t('requests.field.fodder'),
      nameGu: form.fodder?.nameGu,
    };
    const result = await sending.run({
      kind: 'request',
      body,
      label: { fodder },
    });
    if (!result.ok) return form.refuse(result.error?.fields);
    form.clear();
    router.navigate('/shed/requests');
    if (result.data) router.push(`/requests/${result.data.id}`);
  }

  return (
    <FormScreen title={t('common.tabs.newRequest')} form={form}>
      <OfflineTag loadedAt={0} />
      <Prefill form={form} />
      <RequestFormFields form={form} hideWarnings={sending.isRunning} />
      {!sending.error?.fields && <ErrorNotice error={sending.error} />}
      <Button
        icon="send"
        label={t('requests.form.send')}
        busy={sending.isRunning}
        onPress={() => void send()}
      />
      {form.isStarted && (
        <Button
          variant="plain"
          label={t('requests.form.clear')}
          disabled={sending.isRunning}
          onPress={() => setIsClearing(true)}
        />
      )}
      <Confirm
        danger
        visible={isClearing}
        title={t('requests.form.clearTitle')}
        confirmLabel={t('requests.form.clear')}
        onConfirm={() => {
          form.clear();
          setIsClearing(false);
        }}
        onClose={() => setIsClearing(false)}
      />
    </FormScreen>
  );
}
