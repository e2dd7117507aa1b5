import { Linking } from 'react-native';

/** Opens this app's page in the phone's Settings. Null where there is none. */
export const openSettings: (() => void) | null = () =>
  void Linking.openSettings();
