import type { CameraView } from 'expo-camera';
import type { RefObject } from 'react';

const TRIES = 20;
const PAUSE_MS = 150;

/** Returns the picture's URI. A browser's camera says it is ready before it has a frame. */
export async function capture(
  camera: RefObject<CameraView | null>,
): Promise<string> {
  for (let tries = 1; camera.current; tries += 1) {
    try {
      return (
        await camera.current.takePictureAsync({
          imageType: 'jpg',
          quality: 0.9,
        })
      ).uri;
    } catch (error) {
      const isEarly =
        (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
      if (!isEarly || tries === TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }
  throw new Error('The camera was closed');
}
