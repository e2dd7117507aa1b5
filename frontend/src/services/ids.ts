import { getRandomValues } from 'expo-crypto';

/** 128 random bits. Browsers offer randomUUID only over HTTPS. */
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}
