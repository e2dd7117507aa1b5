import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useConnection } from '@/hooks/useConnection';
import { useSession } from '@/hooks/useSession';
import { noteScreen } from '@/services/feedback/diagnostics';
import { loadPictureTools } from '@/services/feedback/pictureTools';

/** After the first screen has had the connection to itself. */
const PREFETCH_AFTER_MS = 1500;

/** Keeps the trail of screens, and fetches what a report needs while there is a signal. */
export function ReportReadiness(): null {
  const segments = useSegments();
  const { isOnline } = useConnection();
  const isSignedIn = useSession().user !== null;

  useEffect(() => noteScreen(segments), [segments]);
  useEffect(() => {
    if (!isOnline || !isSignedIn) return;
    const timer = setTimeout(
      () => void loadPictureTools().catch(() => undefined),
      PREFETCH_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [isOnline, isSignedIn]);
  return null;
}
