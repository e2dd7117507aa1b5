import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, space, tints } from '@/styles/theme';
import { Stack } from '../ui/Layout';
import { Text } from '../ui/Text';

interface BubbleProps {
  look: 'own' | 'other' | 'note';
  author: string;
  at: string;
  message: string;
  children?: ReactNode;
}

export function Bubble({
  look,
  author,
  at,
  message,
  children,
}: BubbleProps): ReactElement {
  const format = useFormat();
  return (
    <Stack gap="xs" style={[styles.bubble, styles[look]]}>
      <Text variant="caption" bold color={colors.heading}>
        {author}
      </Text>
      <Text selectable>{message}</Text>
      <Text variant="caption">{format.instant(at)}</Text>
      {children}
    </Stack>
  );
}

const INDENT = 32;

const styles = StyleSheet.create({
  bubble: {
    padding: space.between,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.header,
  },
  own: {
    marginLeft: INDENT,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.chip,
  },
  other: {
    marginRight: INDENT,
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.card,
  },
  note: {
    marginLeft: INDENT,
    borderStyle: 'dashed',
    borderColor: tints.waiting.ink,
    backgroundColor: tints.waiting.fill,
  },
});
