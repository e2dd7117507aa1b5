import type { DeliveryStatus } from '#rules/enums';
import { colors, fodderTints, tints } from '@/styles/theme';

/** Bars use the statuses' hues: the dark for what is further on, the light for the step before. */
export const CHART_COLORS = {
  good: tints.done.ink,
  warning: fodderTints.dry.solid,
  trouble: colors.action,
  plain: tints.moving.ink,
  closed: tints.closed.line,
};

export const STATUS_COLORS: Record<DeliveryStatus, string> = {
  scheduled: tints.waiting.line,
  in_progress: tints.moving.line,
  out_for_delivery: tints.moving.ink,
  delivered: tints.done.line,
  verified: tints.done.ink,
  flagged: tints.trouble.ink,
  cancelled: tints.closed.line,
};
