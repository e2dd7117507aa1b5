import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalAction } from '@/hooks/useApiAction';
import { useSession } from '@/hooks/useSession';
import { returnToDraft } from '@/services/feedback/draft';
import type { EntryOf } from '@/services/outbox/items';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';

export function EditRefusedReport({
  entry,
}: {
  entry: EntryOf<'feedback'>;
}): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const editing = useLocalAction(async () => {
    if (user) await returnToDraft(user.id, entry);
    router.navigate(`/feedback/${entry.body.kind}`);
  });
  return (
    <>
      <ErrorNotice error={editing.error} />
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('outbox.edit')}
        busy={editing.isRunning}
        onPress={() => void editing.run()}
      />
    </>
  );
}
