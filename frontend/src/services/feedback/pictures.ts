// Reach this through loadPictureTools.
import { captureScreen } from 'react-native-view-shot';

export function photographScreen(): Promise<string> {
  return captureScreen({ format: 'jpg', quality: 0.9, result: 'data-uri' });
}
