import { phone, storedBytes } from '../phone';

const ANDROID_LIMIT_BYTES = 6 * 1024 * 1024;

export default {
  getItem: async (key: string) => phone.storage.get(key) ?? null,
  setItem: async (key: string, value: string) => {
    if (storedBytes() + Buffer.byteLength(key + value) > ANDROID_LIMIT_BYTES)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    phone.storage.set(key, value);
  },
  removeItem: async (key: string) => void phone.storage.delete(key),
  // The real one promises no order.
  getAllKeys: async () => [...phone.storage.keys()].reverse(),
  multiGet: async (keys: string[]) =>
    keys.map((key) => [key, phone.storage.get(key) ?? null]),
  multiRemove: async (keys: string[]) =>
    keys.forEach((key) => phone.storage.delete(key)),
};
