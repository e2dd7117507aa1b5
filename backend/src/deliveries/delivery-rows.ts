// A delivery as lists show it: one query, one row each.
import type { FodderCategory } from '#rules/enums';
import { fromMilli } from '#rules/quantities';
import { isLocked } from '#rules/transitions';
import { empty, type EpochMs, isoOf, sql, type Sql } from '../database/sql';
import type { Delivery } from '../generated/mysql/client';
import type { DeliveryDto } from './dto/delivery.dto';

type OwnColumns =
  | Extract<keyof DeliveryDto, keyof Delivery>
  | 'supervisorId'
  | 'quantityMilli'
  | 'receivedMilli'
  | 'acceptedMilli'
  | 'otpAttempts'
  | 'warningBits';

export interface DeliveryRow extends Omit<
  Pick<Delivery, OwnColumns>,
  'deliveredAt'
> {
  deliveredAt: EpochMs | null;
  unwarned: number;
  vendorName: string;
  shedName: string;
  shedNameGu: string | null;
  lat: number;
  lng: number;
  villageNames: string;
  villageNamesGu: string;
  fodderName: string;
  fodderNameGu: string;
  category: FodderCategory;
  sealedCode?: string | null;
}

export const UNWARNED = '(d.warningBits = 0)';

export const COLUMNS = sql`
  d.id, d.requestId, d.shedId, d.supervisorId, d.vendorId, d.vehicleId, d.fodderTypeId, d.scheduledDate, d.quantityMilli, d.unit,
  d.status, d.otpAttempts, d.receivedMilli, d.acceptedMilli, d.fodderPhotoId, d.billPhotoId, d.deliveredAt, d.cancelReason,
  d.warningBits, (d.warningBits = 0) AS unwarned, u.name AS vendorName, s.name AS shedName, s.nameGu AS shedNameGu, s.lat, s.lng,
  v.name AS villageNames, v.nameGu AS villageNamesGu, f.nameEn AS fodderName, f.nameGu AS fodderNameGu, f.category`;

// Left joins, though every row matches, keep the planner starting from the delivery's index.
export const deliveryTables = (index = empty): Sql => sql`
  Delivery d ${index}
  LEFT JOIN Shed s ON s.id = d.shedId
  LEFT JOIN VillageSet v ON v.id = d.villageSetId
  LEFT JOIN FodderType f ON f.id = d.fodderTypeId
  LEFT JOIN User u ON u.id = d.vendorId`;

const quantityOrNull = (milli: number | null): number | null =>
  milli === null ? null : fromMilli(milli);

/** What everyone who may see the delivery sees. */
export function toDelivery(row: DeliveryRow): DeliveryDto {
  return {
    id: row.id,
    requestId: row.requestId,
    shedId: row.shedId,
    vendorId: row.vendorId,
    vendorName: row.vendorName,
    vehicleId: row.vehicleId,
    fodderTypeId: row.fodderTypeId,
    scheduledDate: row.scheduledDate,
    quantity: fromMilli(row.quantityMilli),
    unit: row.unit,
    status: row.status,
    locked: row.status === 'out_for_delivery' && isLocked(row.otpAttempts),
    receivedQuantity: quantityOrNull(row.receivedMilli),
    acceptedQuantity: quantityOrNull(row.acceptedMilli),
    fodderPhotoId: row.fodderPhotoId,
    billPhotoId: row.billPhotoId,
    deliveredAt: isoOf(row.deliveredAt),
    cancelReason: row.cancelReason,
    shed: {
      name: row.shedName,
      nameGu: row.shedNameGu,
      lat: row.lat,
      lng: row.lng,
    },
    villages: { name: row.villageNames, nameGu: row.villageNamesGu },
    fodder: {
      name: row.fodderName,
      nameGu: row.fodderNameGu,
      category: row.category,
    },
  };
}
