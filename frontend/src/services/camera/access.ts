import { Camera } from 'expo-camera';
import { type Refusal, refusalIn } from '../permission';
import { createStore } from '../store';

/** Undefined until it has been checked. */
export const cameraAccessStore = createStore<Refusal | 'granted' | undefined>(
  undefined,
);

async function note(
  answer: ReturnType<typeof Camera.getCameraPermissionsAsync>,
): Promise<void> {
  // A browser with no camera, or on plain HTTP, throws.
  const refusal = await answer.then(refusalIn, () => 'denied' as const);
  cameraAccessStore.set(refusal ?? 'granted');
}

/** Asks the user nothing. */
export function checkCameraAccess(): Promise<void> {
  return note(Camera.getCameraPermissionsAsync());
}

export function askForCamera(): Promise<void> {
  return note(Camera.requestCameraPermissionsAsync());
}
