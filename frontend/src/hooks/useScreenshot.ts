import { useState } from 'react';
import { lastScreenStore } from '@/services/feedback/lastScreen';
import { loadPictureTools } from '@/services/feedback/pictureTools';
import { deleteFile, keepFile } from '@/services/files/fileStore';
import { useStore } from './useStore';

type Tools = Awaited<ReturnType<typeof loadPictureTools>>;

export interface Screenshot {
  /** The screen that the user came from, if it was captured. */
  lastScreen: string | undefined;
  isBusy: boolean;
  error: unknown;
  /** Resolves to whether the picture that `make` gave has replaced the old one. */
  replace: (
    make: (tools: Tools) => Promise<string | undefined>,
  ) => Promise<boolean>;
  remove: () => void;
}

/** A draft's picture. The one that it replaces is deleted from the phone. */
export function useScreenshot(
  file: string | undefined,
  onChange: (file: string | undefined) => void,
): Screenshot {
  const lastScreen = useStore(lastScreenStore);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  function swapFor(next: string | undefined): void {
    onChange(next);
    if (file) deleteFile(file).catch(() => undefined);
  }

  return {
    lastScreen,
    isBusy,
    error,
    replace: async (make) => {
      setIsBusy(true);
      setError(undefined);
      try {
        const uri = await make(await loadPictureTools());
        if (uri) swapFor(await keepFile(uri));
        return uri !== undefined;
      } catch (failure) {
        setError(failure);
        return false;
      } finally {
        setIsBusy(false);
      }
    },
    remove: () => swapFor(undefined),
  };
}
