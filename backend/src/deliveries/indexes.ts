import type { Caller } from '../access/caller';
import { type Owners, tieOf } from '../access/visibility';

/** The narrowest first. */
const OWNERS = ['shedId', 'vendorId', 'supervisorId'] as const;

/**
 * The index that holds a list's deliveries in few ranges. It is named in the
 * query, since MySQL would rather walk all of history in date order than sort a page.
 */
export function indexFor(
  caller: Caller,
  filters: Owners & { villageId?: string },
  { byStatus }: { byStatus: boolean },
): string {
  const owner = OWNERS.find(
    (column) => filters[column] || column === tieOf(caller)?.[0],
  );
  if (!owner && !byStatus && filters.villageId)
    return 'Delivery_villageSetId_scheduledDate_idx';
  return ['Delivery', owner, byStatus && 'status', 'scheduledDate_idx']
    .filter(Boolean)
    .join('_');
}
