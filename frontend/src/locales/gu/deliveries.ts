import type { deliveries as en } from '../en/deliveries';

export const deliveries: typeof en = {};
