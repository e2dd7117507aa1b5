import { UNSETTLED_STATUSES } from '#rules/transitions';
import type { Prisma } from '../generated/mysql/client';

export const OPEN_REQUEST: Prisma.FodderRequestWhereInput = {
  status: { in: ['pending', 'approved'] },
};
export const UNSETTLED_DELIVERY: Prisma.DeliveryWhereInput = {
  status: { in: [...UNSETTLED_STATUSES] },
};
