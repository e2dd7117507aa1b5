import { Children, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeProps,
} from 'react-native';
import { scriptOf } from '@/styles/script';
import { fonts, type TextVariant, typeScale } from '@/styles/theme';

interface TextProps extends NativeProps {
  variant?: TextVariant;
  bold?: boolean;
  color?: string;
  center?: boolean;
}

export function Text({
  variant = 'body',
  bold,
  color,
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  const scale = typeScale[variant];
  const words = Children.toArray(rest.children).filter(
    (child) => typeof child === 'string',
  );
  const script = scriptOf(words.join(''));
  return (
    <NativeText
      {...rest}
      style={[
        {
          fontFamily: fonts[script][(bold ?? scale.bold) ? 'bold' : 'regular'],
          // Gujarati letters look smaller than Latin ones of the same size.
          fontSize: script === 'gujarati' ? scale.size + 1 : scale.size,
          lineHeight: scale[script],
          color: color ?? scale.color,
          flexShrink: 1,
        },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
