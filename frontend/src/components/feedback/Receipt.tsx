import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, space, tints } from '@/styles/theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

interface ReceiptProps {
  title: string;
  message: string;
  /** Only the server gives one, so it also means that the report has arrived. */
  reference?: string;
  children?: ReactNode;
}

export function Receipt({
  title,
  message,
  reference,
  children,
}: ReceiptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="status" aria-live="polite">
      <Stack align="center" style={{ paddingVertical: space.page }}>
        <IconTile
          size={80}
          icon={reference ? 'check-circle' : 'cloud-upload-outline'}
          tint={reference ? tints.done : tints.waiting}
        />
        <Text variant="title" center>
          {title}
        </Text>
        {reference && (
          <Stack gap="xs" align="center">
            <Text variant="caption">{t('feedback.reference')}</Text>
            <Text selectable variant="figure">
              {reference}
            </Text>
          </Stack>
        )}
        <Text center color={colors.quiet}>
          {message}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
