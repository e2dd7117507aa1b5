import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radius, space, type Tint } from '@/styles/theme';
import { Explanation } from './Panel';

export interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  /** A bar under the figure. */
  meter?: ReactNode;
  /** Such as a rate's counts. */
  detail?: string;
  explanation?: string;
  icon?: IconName;
  tint?: Tint;
  onPress: () => void;
  /** Such as the change against the previous period. */
  children?: ReactNode;
}

/** Longer figures, such as 12,34,567, take the next size down. */
const LARGE_FIGURE_LENGTH = 8;

export function StatTile({
  label,
  value,
  unit,
  meter,
  detail,
  explanation,
  icon,
  tint,
  onPress,
  children,
}: StatTileProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      style={[
        styles.tile,
        tint && { backgroundColor: tint.fill, borderColor: tint.line },
      ]}
    >
      <Row gap="xs" align="flex-start">
        {icon && <Icon name={icon} size={18} color={tint?.ink} />}
        <Text variant="caption" bold color={tint?.ink}>
          {label}
        </Text>
      </Row>
      <Row wrap align="baseline" style={styles.figure}>
        <Text
          variant={value.length > LARGE_FIGURE_LENGTH ? 'title' : 'figure'}
          color={tint?.ink}
          style={styles.value}
        >
          {value}
        </Text>
        {unit ? <Text color={tint?.ink ?? colors.quiet}>{unit}</Text> : null}
      </Row>
      {meter}
      {detail ? (
        <Text variant="caption" color={tint?.ink}>
          {detail}
        </Text>
      ) : null}
      {children}
      <Explanation text={explanation} color={tint?.ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  figure: { columnGap: space.xs, rowGap: 0 },
  value: { lineHeight: 36 },
});
