import AsyncStorage from '@react-native-async-storage/async-storage';
import { createTurns, keysUnder, readRecords, removeRecords } from '../storage';

/** A quarter of Android's 6 MB, for all users together. The rest is the outbox's. */
export const CACHE_BUDGET_BYTES = 1_500_000;
const ENTRY_LIMIT_BYTES = 600_000;

export interface CachedAnswer {
  name: string;
  data: unknown;
  loadedAt: number;
}

// A key carries its entry's age and size, so that eviction needs no index,
// which tabs would overwrite for each other.
const KEY = /^cache:([^:]+):(\d+):(\d+):(.*)$/;

const inTurn = createTurns();

function describe(key: string): {
  key: string;
  userId?: string;
  loadedAt: number;
  bytes: number;
  name?: string;
} {
  const [, userId, loadedAt, bytes, name] = KEY.exec(key) ?? [];
  return {
    key,
    userId,
    loadedAt: Number(loadedAt),
    bytes: Number(bytes),
    name,
  };
}

/** Replaces the user's answer of that name, and evicts the oldest to fit. */
export function writeCache(
  userId: string,
  { name, data, loadedAt }: CachedAnswer,
): Promise<void> {
  return inTurn(async () => {
    const text = JSON.stringify(data);
    const bytes = new TextEncoder().encode(name + text).length;
    const fits = bytes <= ENTRY_LIMIT_BYTES;
    const newKey = `cache:${userId}:${loadedAt}:${bytes}:${name}`;
    const newestFirst = (await keysUnder('cache:'))
      .map(describe)
      .sort((one, other) => other.loadedAt - one.loadedAt);

    let used = fits ? bytes : 0;
    const evicted = newestFirst.filter((entry) => {
      if (entry.userId === userId && entry.name === name) return true;
      used += entry.bytes;
      return used > CACHE_BUDGET_BYTES;
    });
    if (fits) await AsyncStorage.setItem(newKey, text);
    await removeRecords(
      evicted.map(({ key }) => key).filter((key) => key !== newKey),
    );
  });
}

export function readCache(userId: string): Promise<CachedAnswer[]> {
  return inTurn(async () => {
    const records = await readRecords(await keysUnder(`cache:${userId}:`));
    return [...records].map(([key, data]) => {
      const { name = '', loadedAt } = describe(key);
      return { name, data, loadedAt };
    });
  });
}

export function clearCache(userId: string): Promise<void> {
  return inTurn(async () => removeRecords(await keysUnder(`cache:${userId}:`)));
}
