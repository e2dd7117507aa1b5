import type { ProofKind } from '#rules/enums';
import type { Named } from '#rules/format';
import type { Position } from '#rules/geo';
import type { RequestFields } from '#rules/requests';
import type { Delivery, FodderRequest, Schema, Vehicle } from '@/types/api';
import type { ErrorDetails } from '../api/errors';

/** Items outlive releases: raise this only with code that opens the old ones. */
export const FORMAT = 1;

export interface TrailPoint extends Position {
  accuracy: number;
  recordedAt: string;
  mocked?: boolean;
}

interface ForDelivery {
  deliveryId: string;
  label: { shed: Named };
}

/**
 * What the user did. `label` is never sent: it lets a screen describe the item
 * with no connection. `file` is a name from keepFile.
 */
export type Action =
  | { kind: 'request'; body: RequestFields; label: { fodder: Named } }
  | { kind: 'vehicle'; vehicleId: string; label: { regNumber: string } }
  | ({
      kind: 'status';
      status: 'in_progress' | 'out_for_delivery';
    } & ForDelivery)
  | ({ kind: 'positions'; points: TrailPoint[] } & ForDelivery)
  | ({
      kind: 'photo';
      file: string;
      body: Position & { kind: ProofKind; takenAt: string; mocked?: boolean };
    } & ForDelivery)
  | { kind: 'feedback'; body: Schema<'FeedbackBody'>; file?: string }
  | {
      kind: 'reply';
      feedbackId: string;
      body: Schema<'FeedbackReplyBody'>;
      label: { subject: string };
    };

export type Kind = Action['kind'];

/** What the server answers to each kind. */
export interface Records {
  request: FodderRequest;
  vehicle: Vehicle;
  status: Delivery;
  positions: undefined;
  photo: Schema<'StoredPhotoDto'>;
  feedback: Schema<'FeedbackDto'>;
  reply: Schema<'FeedbackReplyDto'>;
}

/** An action as it is stored. It is written once and never changed. */
export type Item = Action & {
  format: number;
  /** Also the idempotency key. */
  id: string;
  /** Sorts as a string, in the order of sending. */
  place: string;
  /** The place of the item without which this one makes no sense. */
  needs?: string;
  occurredAt: string;
};

export type Progress<Record = unknown> =
  | { state: 'waiting' }
  /** Set aside because an item that it needs was refused. */
  | { state: 'held' }
  | { state: 'refused'; error: ErrorDetails }
  | { state: 'sent'; sentAt: number; record: Record };

export type Entry = Item & Progress;
export type EntryOf<Of extends Kind> = Extract<Entry, { kind: Of }>;

export function deliveryOf(action: Action): string | undefined {
  return 'deliveryId' in action ? action.deliveryId : undefined;
}

export function fileOf(action: Action): string | undefined {
  return 'file' in action ? action.file : undefined;
}
