import { useEffect } from 'react';
import { AppState } from 'react-native';
import { cameraAccessStore, checkCameraAccess } from '@/services/camera/access';
import { useStore } from './useStore';

/** Checked again on the way back from Settings. */
export function useCameraAccess(): ReturnType<typeof cameraAccessStore.get> {
  useEffect(() => {
    void checkCameraAccess();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkCameraAccess();
    });
    return () => subscription.remove();
  }, []);
  return useStore(cameraAccessStore);
}
