import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Drawing } from './marks';

/** A new picture with the marks in its pixels: a phone photographs the view that shows them. */
export function burnMarks(drawing: Drawing & { view: View }): Promise<string> {
  return captureRef(drawing.view, { format: 'jpg', quality: 0.9 });
}
