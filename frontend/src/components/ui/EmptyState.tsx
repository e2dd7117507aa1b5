import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/styles/theme';
import { type Action, Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card>
      <Stack gap="sm" align="center" style={styles.words}>
        <IconTile icon={icon} size={64} />
        <Text variant="section" center>
          {title}
        </Text>
        {message ? (
          <Text center color={colors.quiet}>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { paddingVertical: space.md } });
