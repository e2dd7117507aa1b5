import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import type { space } from '@/styles/theme';

interface GridProps {
  /** The narrowest that a cell may be before it takes a new line. */
  min: number;
  gap?: keyof typeof space;
  /** Takes the height that is left in its panel. */
  fill?: boolean;
  /** Each cell's share of the line. The default is equal shares. */
  weights?: number[];
  children: ReactNode;
}

export function Grid({
  min,
  gap = 'sm',
  fill,
  weights,
  children,
}: GridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row
      wrap
      gap={gap}
      align="stretch"
      style={fill && { flexGrow: 1, alignContent: 'stretch' }}
    >
      {Children.toArray(children).map((child, index) => {
        const weight = weights?.[index] ?? 1;
        return (
          <View
            key={(child as ReactElement).key}
            style={{
              flexGrow: weight,
              flexShrink: 1,
              flexBasis: min * weight * fontScale,
            }}
          >
            {child}
          </View>
        );
      })}
    </Row>
  );
}
