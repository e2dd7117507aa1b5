import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tints } from '@/styles/theme';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const LOOKS = {
  info: { tint: tints.moving, icon: 'information-outline' },
  warning: { tint: tints.waiting, icon: 'alert-outline' },
  trouble: { tint: tints.trouble, icon: 'alert' },
  success: { tint: tints.done, icon: 'check-circle' },
} as const;

interface NoticeProps {
  kind?: keyof typeof LOOKS;
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  kind = 'info',
  title,
  message,
  icon,
  action,
}: NoticeProps): ReactElement {
  const look = LOOKS[kind];
  const { ink, fill, line } = look.tint;
  return (
    <Stack
      role={kind === 'trouble' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill, borderColor: line }]}
    >
      <Row align="flex-start">
        <Icon name={icon ?? look.icon} color={ink} />
        <Stack grow gap="xs">
          {title ? (
            <Text bold color={ink}>
              {title}
            </Text>
          ) : null}
          <Text color={ink}>{message}</Text>
        </Stack>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderWidth: 1, borderRadius: radius.control },
});
