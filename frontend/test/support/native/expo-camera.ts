import { useEffect, useImperativeHandle } from 'react';
import { takePicture } from '../phone';
import { askFor, permissionOf } from '../sensors';

export const Camera = {
  getCameraPermissionsAsync: () => permissionOf('camera'),
  requestCameraPermissionsAsync: () => askFor('camera'),
};

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: takePicture() }),
  }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return null;
}
