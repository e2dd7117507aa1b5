// A shed user's own records. For any other role these load nothing.
import type { Delivery, FodderRequest } from '@/types/api';
import type { FodderType, Shed } from '@/types/directory';
import { type ApiQuery, STEADY } from './useApiQuery';
import { useShed } from './useJurisdiction';
import { useSession } from './useSession';
import { useWholeList } from './useWholeList';

export function useOwnShedId(): string | undefined {
  const { user } = useSession();
  return (user?.role === 'cowshed' && user.shedId) || undefined;
}

export function useOwnShed(): ApiQuery<Shed> {
  return useShed(useOwnShedId());
}

export function useFodderToRequest(): ApiQuery<FodderType[]> {
  const path = useOwnShedId() ? '/fodder-types' : null;
  return useWholeList(path, undefined, STEADY);
}

/** The deliveries still to arrive, with their codes. A change to them comes with a notification, which reloads them. */
export function useOpenDeliveries(): ApiQuery<Delivery[]> {
  const path = useOwnShedId() ? '/deliveries' : null;
  return useWholeList(path, { view: 'open' }, STEADY);
}

/** The pending and the approved. */
export function useOpenRequests(): FodderRequest[] {
  const path = useOwnShedId() ? '/requests' : null;
  return [
    useWholeList<FodderRequest>(path, { status: 'pending' }, STEADY),
    useWholeList<FodderRequest>(path, { status: 'approved' }, STEADY),
  ].flatMap(({ data }) => data ?? []);
}
