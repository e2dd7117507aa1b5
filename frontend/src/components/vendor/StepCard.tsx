import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tints } from '@/styles/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

interface StepCardProps {
  number: number;
  title: string;
  isDone: boolean;
  children: ReactNode;
}

/** A numbered card whose number becomes a tick, for a driver who reads little. */
export function StepCard({
  number,
  title,
  isDone,
  children,
}: StepCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <View style={[styles.mark, isDone && styles.done]}>
          {isDone ? (
            <Icon name="check-bold" size={18} color={colors.onAction} />
          ) : (
            <Text bold color={colors.action}>
              {number}
            </Text>
          )}
        </View>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.chip,
  },
  done: { backgroundColor: tints.done.ink },
});
