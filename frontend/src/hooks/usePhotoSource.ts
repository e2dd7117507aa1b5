import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { API_URL } from '@/constants/api';
import { sessionStore } from '@/services/session/sessionStore';
import { useStore } from './useStore';

export interface PhotoSource {
  /** For expo-image, with cachePolicy="memory" so that none outlasts sign-out. */
  source: ImageSource | undefined;
  /** On a phone the image itself loads, and reports failure through onError. */
  hasFailed: boolean;
}

/** A photo on the server, which needs the bearer token. */
export function usePhotoSource(
  photoId: string | null | undefined,
): PhotoSource {
  const token = useStore(sessionStore)?.token;
  return useMemo(
    () => ({
      source:
        photoId && token
          ? {
              uri: `${API_URL}/photos/${photoId}`,
              headers: { Authorization: `Bearer ${token}` },
            }
          : undefined,
      hasFailed: false,
    }),
    [photoId, token],
  );
}
