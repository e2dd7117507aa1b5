import { useEffect, useState } from 'react';
import { previewUri } from '@/services/files/fileStore';

/** An image URI for a picture that keepFile has stored. */
export function useFilePreview(name: string | undefined): string | undefined {
  const [preview, setPreview] = useState<{ name: string; uri: string }>();
  useEffect(() => {
    if (!name) return;
    let isWanted = true;
    void previewUri(name).then(
      (uri) => isWanted && uri && setPreview({ name, uri }),
    );
    return () => {
      isWanted = false;
    };
  }, [name]);
  return preview?.name === name ? preview?.uri : undefined;
}
