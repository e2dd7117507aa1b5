import { useEffect, useState } from 'react';
import { api } from '@/services/api/client';
import { useConnection } from './useConnection';
import type { PhotoSource } from './usePhotoSource';

/** An img element cannot send a header, so the photo is fetched into a blob. */
export function usePhotoSource(
  photoId: string | null | undefined,
): PhotoSource {
  const { isOnline } = useConnection();
  const [loaded, setLoaded] = useState<{ photoId: string; uri?: string }>();
  const current = loaded?.photoId === photoId ? loaded : undefined;
  const uri = current?.uri;

  useEffect(() => {
    if (!photoId || uri) return;
    let isWanted = true;
    api.download(`/photos/${photoId}`).then(
      (bytes) =>
        isWanted &&
        setLoaded({ photoId, uri: URL.createObjectURL(new Blob([bytes])) }),
      () => isWanted && setLoaded({ photoId }),
    );
    return () => {
      isWanted = false;
    };
  }, [photoId, uri, isOnline]);

  useEffect(() => {
    if (!uri) return;
    return () => {
      URL.revokeObjectURL(uri);
      setLoaded((shown) => (shown?.uri === uri ? undefined : shown));
    };
  }, [uri]);

  return {
    source: uri ? { uri } : undefined,
    hasFailed: current !== undefined && !uri,
  };
}
