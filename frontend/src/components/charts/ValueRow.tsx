import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/styles/theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ValueRowProps {
  name: string;
  value: string;
  detail?: string;
  leading?: ReactNode;
  /** For a row that heads or sums the others. */
  strong?: boolean;
  /** On a tinted strip of its own. */
  boxed?: boolean;
  onPress: () => void;
  /** Below the words, such as a bar. */
  children?: ReactNode;
}

/** A name and its figure, which opens the rows behind it. */
export function ValueRow({
  name,
  value,
  detail,
  leading,
  strong,
  boxed,
  onPress,
  children,
}: ValueRowProps): ReactElement {
  return (
    <Touchable
      aria-label={[name, value, detail].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.row, boxed && styles.boxed]}
    >
      <Row>
        {leading}
        <Text bold={strong} style={styles.name}>
          {name}
        </Text>
        <Row gap="xs" style={styles.value}>
          <Text bold color={colors.heading} style={styles.figure}>
            {value}
          </Text>
          <Icon name="chevron-right" size={18} color={colors.quiet} />
        </Row>
      </Row>
      {children}
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: space.xs, paddingVertical: space.xs },
  boxed: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.chip,
  },
  name: { flex: 1 },
  figure: { textAlign: 'right' },
  value: { maxWidth: '60%', marginRight: -space.xs },
});
