// Each tab has its own sessionStorage, so three tabs can be three people.
const KEY = 'session';

export function readVault(): Promise<string | null> {
  return Promise.resolve(sessionStorage.getItem(KEY));
}

export function writeVault(text: string): Promise<void> {
  return Promise.resolve(sessionStorage.setItem(KEY, text));
}

export function clearVault(): Promise<void> {
  return Promise.resolve(sessionStorage.removeItem(KEY));
}
