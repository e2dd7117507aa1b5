import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api/client';
import { queryClient, queryKeyOf } from '@/services/cache/queries';
import { useSession } from './useSession';

export type ServerMode = 'trial' | 'production' | 'demo';

/** Works signed out too. Undefined until the server has answered once. */
export function useServerMode(): ServerMode | undefined {
  const { user } = useSession();
  return useQuery(
    {
      queryKey: queryKeyOf(user?.id, '/health'),
      queryFn: () => api.get<{ mode: ServerMode }>('/health'),
      // It never changes, so no action reloads it.
      staleTime: 'static',
    },
    queryClient,
  ).data?.mode;
}
