import { useDetailsAhead } from '@/hooks/useDetailsAhead';
import { useTracking } from '@/hooks/useTracking';
import { useVehicles } from '@/hooks/useVehicles';
import { useVendorWork } from '@/hooks/useVendorWork';

/**
 * Mounted once for a signed-in vendor. It tracks the deliveries that are out,
 * and loads all that a day with no signal needs, whichever screen is open.
 */
export function Tracker(): null {
  const { today, upcoming } = useVendorWork();
  useTracking(today);
  useDetailsAhead([...today.items, ...upcoming.items]);
  useVehicles();
  return null;
}
