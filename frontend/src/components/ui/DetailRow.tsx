import type { ReactElement, ReactNode } from 'react';
import { colors, space } from '@/styles/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
}

/** A long value drops below its label. */
export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  const isText = typeof value === 'string' || typeof value === 'number';
  return (
    <Row spread wrap style={{ columnGap: space.md, rowGap: 0 }}>
      <Text color={colors.quiet}>{label}</Text>
      {isText ? <Text bold>{value}</Text> : value}
    </Row>
  );
}
