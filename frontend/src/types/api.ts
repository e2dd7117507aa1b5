import type { components } from './generated/api';

type Schemas = components['schemas'];

/** Any record or body of the API, by its class name on the server. */
export type Schema<Name extends keyof Schemas> = Schemas[Name];

export type User = Session['user'];
export type Session = Schema<'SessionDto'>;
export type FodderRequest = Schema<'RequestDto'>;
export type RequestDetail = Schema<'RequestDetailDto'>;
export type Delivery = Schema<'DeliveryDto'>;
export type DeliveryDetail = Schema<'DeliveryDetailDto'>;
export type Vehicle = Schema<'VehicleDto'>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
