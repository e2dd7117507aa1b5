import { useQuery } from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '@/constants/api';
import { api } from '@/services/api/client';
import type { ApiError } from '@/services/api/errors';
import { queryClient } from '@/services/cache/queries';
import type { Dashboard } from '@/types/analytics';
import { type ApiQuery, toApiQuery, useLiveQueryOptions } from './useApiQuery';
import { useSession } from './useSession';

const PATH = '/analytics/dashboard';
const SLOW_POLL_MS = 60_000;

/** Others' changes reach a shed or a vendor as notifications, which reload it. A supervisor is not told of every step. */
export function useDashboard(isWanted = true): ApiQuery<Dashboard> {
  const isSupervisor = useSession().user?.role === 'supervisor';
  return toApiQuery(
    useQuery<Dashboard, ApiError>(
      {
        ...useLiveQueryOptions(isWanted ? PATH : null, {}),
        refetchInterval: isSupervisor ? POLL_INTERVAL_MS : SLOW_POLL_MS,
        queryFn: () => api.get<Dashboard>(PATH),
      },
      queryClient,
    ),
  );
}
