import type { ReactElement, ReactNode } from 'react';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionTitle({
  title,
  trailing,
}: SectionTitleProps): ReactElement {
  return (
    <Row spread wrap>
      <Text variant="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
