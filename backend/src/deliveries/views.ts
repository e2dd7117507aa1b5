import type { Day } from '#rules/days';
import { DELIVERY_STATUSES } from '#rules/enums';
import { LIMITS } from '#rules/limits';
import { OPEN_STATUSES, UNDERWAY_STATUSES } from '#rules/transitions';
import { literals, raw, sql, type Sql } from '../database/sql';
import type { DeliveryView } from './dto/delivery-input.dto';

export type Order = 'soonest' | 'latest' | 'warned';

interface View {
  /** Alternatives, on the table `d`. Each names its statuses, except in `history`. */
  matches(today: Day): Sql[];
  order: Order;
}

export const VIEWS: Record<DeliveryView, View> = {
  today: {
    matches: (today) => [
      sql`d.status IN ${literals(DELIVERY_STATUSES)} AND d.scheduledDate = ${today}`,
      sql`d.status IN ${literals(UNDERWAY_STATUSES)} AND d.scheduledDate < ${today}`,
    ],
    order: 'soonest',
  },
  upcoming: {
    matches: (today) => [
      sql`d.status = 'scheduled' AND d.scheduledDate >= ${today}`,
    ],
    order: 'soonest',
  },
  open: {
    matches: () => [sql`d.status IN ${literals(OPEN_STATUSES)}`],
    order: 'soonest',
  },
  verification: {
    matches: () => [sql`d.status = 'delivered'`],
    order: 'warned',
  },
  flagged: { matches: () => [sql`d.status = 'flagged'`], order: 'soonest' },
  locked: {
    matches: () => [
      sql`d.status = 'out_for_delivery' AND d.otpAttempts >= ${raw(String(LIMITS.codeAttempts))}`,
    ],
    order: 'soonest',
  },
  missed: {
    matches: (today) =>
      OPEN_STATUSES.map(
        (status) =>
          sql`d.status IN ${literals([status])} AND d.scheduledDate < ${today}`,
      ),
    order: 'soonest',
  },
  history: {
    matches: (today) => [sql`d.scheduledDate <= ${today}`],
    order: 'latest',
  },
};
