import { phone } from '../phone';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 0;

export async function getItemAsync(key: string) {
  const item = phone.keychain.get(key);
  if (
    item &&
    phone.isLocked &&
    item.accessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  )
    throw new Error('User interaction is not allowed');
  return item?.value ?? null;
}

/** As on iOS, an item keeps the accessibility of its first write. */
export async function setItemAsync(
  key: string,
  value: string,
  options?: { keychainAccessible?: number },
) {
  const first = phone.keychain.get(key);
  const accessible = first ? first.accessible : options?.keychainAccessible;
  phone.keychain.set(key, { value, accessible });
}

export async function deleteItemAsync(key: string) {
  phone.keychain.delete(key);
}
