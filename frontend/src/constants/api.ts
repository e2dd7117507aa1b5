import { Platform } from 'react-native';

/** The web build is served by the API itself. */
export const API_URL =
  Platform.OS === 'web'
    ? ''
    : String(process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');

export const CALL_TIMEOUT_MS = 20_000;
export const TRANSFER_TIMEOUT_MS = 180_000;
/** Others' changes show within 20 seconds. Any oftener spends a driver's data. */
export const POLL_INTERVAL_MS = 18_000;
/** A few screens' worth: every poll and every cached list is this long. */
export const PAGE_SIZE = 20;
