import type { Schema } from './api';

export type FodderType = Schema<'FodderTypeDto'>;
export type Shed = Schema<'ShedDto'>;
export type Vendor = Schema<'VendorDto'>;
export type Village = Schema<'VillageDto'>;
