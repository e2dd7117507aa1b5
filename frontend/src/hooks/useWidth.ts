import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until it is laid out, and the `onLayout` that reads it. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [
    width,
    // A screen behind another measures 0, and must come back as it was.
    ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  ];
}
