// What a phone keeps when the app is killed. It lives on globalThis, so it
// outlasts jest.resetModules(), which is how tests restart the app.
const blank = () => ({
  storage: new Map<string, string>(),
  keychain: new Map<string, { value: string; accessible?: number }>(),
  files: new Map<string, string>(),
  folders: new Set(['file:///documents', 'file:///cache']),
  isLocked: false,
  isConnected: true,
  linkListeners: new Set<(state: object) => void>(),
});

export const phone: ReturnType<typeof blank> = (globalThis.phone ??= blank());

export function wipePhone() {
  Object.assign(phone, blank());
}

export function setConnected(isConnected: boolean) {
  phone.isConnected = isConnected;
  phone.linkListeners.forEach((listener) => listener({ isConnected }));
}

let shots = 0;

/** Leaves a picture in the cache, as the camera does, and returns its URI. */
export function takePicture(content = 'picture') {
  const uri = `file:///cache/shot-${++shots}.jpg`;
  phone.files.set(uri, content);
  return uri;
}

export function storedBytes(prefix = '') {
  return [...phone.storage]
    .filter(([key]) => key.startsWith(prefix))
    .reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);
}
