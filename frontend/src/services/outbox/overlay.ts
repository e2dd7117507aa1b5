// Shows the user's own actions on records that the server has yet to confirm.
import { type Day, dayOf } from '#rules/days';
import type { DeliveryStatus, ProofKind } from '#rules/enums';
import { canMove } from '#rules/transitions';
import { deliveryOf, type Entry, type EntryOf } from './items';
import { isWaiting } from './order';

/**
 * The entries that data loaded at that time cannot show. A sent one counts
 * until the data is newer, so nothing flicks back while lists refresh. A sent
 * status always counts, because a status only ever moves forward.
 */
export function unconfirmed(entries: Entry[], loadedAt: number): Entry[] {
  return entries.filter(
    (entry) =>
      entry.state !== 'sent' ||
      entry.kind === 'status' ||
      entry.sentAt >= loadedAt,
  );
}

const stands = ({ state }: Entry): boolean =>
  state === 'waiting' || state === 'sent';

export interface DeliveryOverlay {
  /** A status change or photo is waiting to be sent. */
  isWaiting: boolean;
  /**
   * Photos newer than the record's. Unless sent, one is shown from its `file`;
   * once sent, by `photoId`.
   */
  localPhotos: Partial<
    Record<ProofKind, EntryOf<'photo'> & { photoId?: string }>
  >;
  refusals: Entry[];
}

export function overlayDelivery<
  Delivery extends { id: string; status: DeliveryStatus },
>(delivery: Delivery, entries: Entry[]): Delivery & DeliveryOverlay {
  const own = entries.filter(
    (entry) => deliveryOf(entry) === delivery.id && entry.kind !== 'positions',
  );
  let { status } = delivery;
  const localPhotos: DeliveryOverlay['localPhotos'] = {};
  for (const entry of own) {
    if (entry.kind === 'status' && stands(entry))
      status = canMove(status, entry.status) ? entry.status : status;
    if (entry.kind === 'photo' && entry.state !== 'refused') {
      const record = entry.state === 'sent' ? entry.record : undefined;
      const photoId = (record as { id: string } | undefined)?.id;
      localPhotos[entry.body.kind] = { ...entry, photoId };
    }
  }
  return {
    ...delivery,
    status,
    isWaiting: own.some(isWaiting),
    localPhotos,
    refusals: own.filter(({ state }) => state === 'refused'),
  };
}

/** Makes the latest choice on this phone the active vehicle. */
export function overlayVehicles<
  Vehicle extends { id: string; activeDate?: Day | null },
>(vehicles: Vehicle[], entries: Entry[]): (Vehicle & { isWaiting: boolean })[] {
  const choice = entries
    .filter((entry) => entry.kind === 'vehicle')
    .filter(stands)
    .at(-1);
  return vehicles.map((vehicle) => {
    if (!choice) return { ...vehicle, isWaiting: false };
    const isChosen = vehicle.id === choice.vehicleId;
    return {
      ...vehicle,
      activeDate: isChosen ? dayOf(choice.occurredAt) : null,
      isWaiting: isChosen && isWaiting(choice),
    };
  });
}
