import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { Stack } from './Layout';
import { Text } from './Text';

interface ConfirmProps extends DialogProps {
  message?: string;
  confirmLabel: string;
  /** For a dialog in which "Cancel" would read as the action itself. */
  closeLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  error?: unknown;
}

export function Confirm({
  message,
  confirmLabel,
  closeLabel,
  onConfirm,
  danger,
  busy,
  error,
  children,
  ...dialog
}: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog}>
      {message ? <Text>{message}</Text> : null}
      {children}
      <ErrorNotice error={error} />
      <Stack gap="sm">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button
          label={closeLabel ?? t('common.cancel')}
          variant="plain"
          onPress={dialog.onClose}
        />
      </Stack>
    </Dialog>
  );
}
