import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestFacts } from '@/hooks/useRequestFacts';
import { colors } from '@/styles/theme';
import type { FodderRequest } from '@/types/api';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Stack } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface ChangesDialogProps {
  before: FodderRequest;
  now: FodderRequest;
  onClose: () => void;
}

export function ChangesDialog({
  before,
  now,
  onClose,
}: ChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  const factsOf = useRequestFacts();
  const earlier = factsOf(before);
  const changes = factsOf(now)
    .map((fact, index) => ({ ...fact, was: earlier[index]?.value }))
    .filter(({ value, was }) => value !== was);

  return (
    <Dialog visible title={t('requests.decide.changedTitle')} onClose={onClose}>
      <Notice kind="warning" message={t('errors.api.stale_version')} />
      {changes.map(({ label, value, was }) => (
        <Stack key={label} gap="xs">
          <Text bold color={colors.heading}>
            {label}
          </Text>
          <Text color={colors.quiet}>
            {t('requests.decide.before', { value: was || '–' })}
          </Text>
          <Text bold>{t('requests.decide.now', { value: value || '–' })}</Text>
        </Stack>
      ))}
      <Button label={t('requests.decide.readAgain')} onPress={onClose} />
    </Dialog>
  );
}
