import { useEffect, useState } from 'react';
import { api } from '@/services/api/client';
import { sessionStore } from '@/services/session/sessionStore';
import { useConnection } from './useConnection';
import type { PhotoSource } from './usePhotoSource';

/** A photo never changes, so a list and its record share one download. */
const downloads = new Map<string, Promise<Blob>>();
const KEPT_PHOTOS = 60;
sessionStore.subscribe((session) => {
  if (!session) downloads.clear();
});

function download(path: string): Promise<Blob> {
  const kept = downloads.get(path);
  if (kept) return kept;
  const blob = api.download(path).then((bytes) => new Blob([bytes]));
  downloads.set(path, blob);
  blob.catch(() => downloads.delete(path));
  const [oldest] = downloads.keys();
  if (oldest && downloads.size > KEPT_PHOTOS) downloads.delete(oldest);
  return blob;
}

/** An img element cannot send a header, so the photo is fetched into a blob. */
export function usePhotoSource(path: string | undefined): PhotoSource {
  const { isOnline } = useConnection();
  const [loaded, setLoaded] = useState<{ path: string; uri?: string }>();
  const current = loaded?.path === path ? loaded : undefined;
  const uri = current?.uri;

  useEffect(() => {
    if (!path || uri) return;
    let isWanted = true;
    download(path).then(
      (blob) => isWanted && setLoaded({ path, uri: URL.createObjectURL(blob) }),
      () => isWanted && setLoaded({ path }),
    );
    return () => {
      isWanted = false;
    };
  }, [path, uri, isOnline]);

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
