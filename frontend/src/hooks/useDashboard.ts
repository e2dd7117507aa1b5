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

/** A shed watches its delivery come. The other dashboards are larger, and poll less. */
export function useDashboard(isWanted = true): ApiQuery<Dashboard> {
  const isShed = useSession().user?.role === 'cowshed';
  return toApiQuery(
    useQuery<Dashboard, ApiError>(
      {
        ...useLiveQueryOptions(isWanted ? PATH : null, {}),
        refetchInterval: isShed ? POLL_INTERVAL_MS : SLOW_POLL_MS,
        queryFn: () => api.get<Dashboard>(PATH),
      },
      queryClient,
    ),
  );
}
