import { useEffect, useState } from 'react';
import { api } from '@/services/api/client';
import { sessionStore } from '@/services/session/sessionStore';
import { useConnection } from './useConnection';
import type { PhotoSource } from './usePhotoSource';

/** A photo never changes, so a list, its record and the zoom share one download. */
const downloads = new Map<string, Promise<Blob>>();
const KEPT_PHOTOS = 60;
sessionStore.subscribe((session) => {
  if (!session) downloads.clear();
});

function download(photoId: string): Promise<Blob> {
  const kept = downloads.get(photoId);
  if (kept) return kept;
  const blob = api
    .download(`/photos/${photoId}`)
    .then((bytes) => new Blob([bytes]));
  downloads.set(photoId, blob);
  blob.catch(() => downloads.delete(photoId));
  const [oldest] = downloads.keys();
  if (oldest && downloads.size > KEPT_PHOTOS) downloads.delete(oldest);
  return blob;
}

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
    download(photoId).then(
      (blob) =>
        isWanted && setLoaded({ photoId, uri: URL.createObjectURL(blob) }),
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
