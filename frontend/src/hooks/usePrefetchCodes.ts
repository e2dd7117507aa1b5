import {
  useFodderToRequest,
  useOpenDeliveries,
  useOpenRequests,
  useOwnShed,
  useOwnShedId,
} from './useOwnShed';
import { useRequests } from './useRequests';

/**
 * For the signed-in layout. Keeps on the phone what a shed needs with no
 * signal: every open delivery's code, the requests that lead to them, and the
 * request form's choices. It does nothing for other roles.
 */
export function usePrefetchCodes(): void {
  useOpenDeliveries();
  useOpenRequests();
  useRequests(useOwnShedId() ? {} : null, { poll: false });
  useFodderToRequest();
  useOwnShed();
}
