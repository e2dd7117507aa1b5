import { InstantField } from './fields';

/** A body that may have waited in a phone's outbox. */
export class QueuedBody {
  /** When it was done, by the phone's clock. */
  @InstantField({ optional: true })
  occurredAt?: Date;
}
