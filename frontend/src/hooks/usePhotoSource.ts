import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { API_URL } from '@/constants/api';
import { sessionStore } from '@/services/session/sessionStore';
import { useStore } from './useStore';

export interface PhotoSource {
  /** For expo-image. Its cache is per user, and emptied at sign-out. */
  source: ImageSource | undefined;
  /** On a phone the image itself loads, and reports failure through onError. */
  hasFailed: boolean;
}

sessionStore.subscribe((session) => {
  if (!session) Image.clearDiskCache().catch(() => undefined);
});

/** A picture on the server, which needs the bearer token. */
export function usePhotoSource(path: string | undefined): PhotoSource {
  const session = useStore(sessionStore);
  const token = session?.token;
  const userId = session?.user.id;
  return useMemo(
    () => ({
      source:
        path && token
          ? {
              uri: `${API_URL}${path}`,
              cacheKey: `${userId} ${path}`,
              headers: { Authorization: `Bearer ${token}` },
            }
          : undefined,
      hasFailed: false,
    }),
    [path, token, userId],
  );
}
