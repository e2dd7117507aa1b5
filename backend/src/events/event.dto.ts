import type { CancelReason, EventType } from '#rules/enums';

export class EventDto {
  id!: string;
  type!: EventType;
  actorId!: string;
  actorName!: string;
  /** By the server's clock. */
  createdAt!: string;
  /** By the phone's clock, for an action that was queued. */
  occurredAt!: string | null;
  reason!: CancelReason | null;
  comment!: string | null;
  /** The values that the change set. */
  detail!: Record<string, unknown> | null;
}
