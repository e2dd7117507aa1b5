import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api/client';
import { queryClient } from '@/services/cache/queries';
import { type ApiQuery, toApiQuery } from './useApiQuery';

async function downloadAsUri(reportId: string): Promise<string> {
  const bytes = await api.download(`/feedback/${reportId}/screenshot`);
  const binary = Array.from(new Uint8Array(bytes), (byte) =>
    String.fromCharCode(byte),
  );
  return `data:image/jpeg;base64,${btoa(binary.join(''))}`;
}

/** Its key names no user, which keeps the picture out of the phone's storage. */
export function useReportScreenshot(reportId: string): ApiQuery<string> {
  return toApiQuery<string>(
    useQuery(
      {
        queryKey: ['screenshot', reportId],
        queryFn: () => downloadAsUri(reportId),
        staleTime: 'static',
        gcTime: 60_000,
      },
      queryClient,
    ),
  );
}
