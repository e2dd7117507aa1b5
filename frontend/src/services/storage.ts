import AsyncStorage from '@react-native-async-storage/async-storage';

export async function keysUnder(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** A key that is gone or damaged is left out, so it cannot hide the rest. */
export async function readRecords<Value>(
  keys: string[],
): Promise<Map<string, Value>> {
  const records = new Map<string, Value>();
  if (keys.length === 0) return records;
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    try {
      if (text) records.set(key, JSON.parse(text) as Value);
    } catch {
      continue;
    }
  }
  return records;
}

export function writeRecord(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function removeRecords(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Makes a queue whose tasks run one at a time, in the order given. */
export function createTurns(): <Result>(
  task: () => Promise<Result>,
) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
