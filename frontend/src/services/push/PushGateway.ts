import type { Schema } from '@/types/api';

export type InboxItem = Schema<'NotificationDto'>;

/** Enough of a notification to open its record. */
export type NotificationRef = Pick<
  InboxItem,
  'id' | 'userId' | 'refKind' | 'refId'
>;

export interface PushMessage {
  event: 'arrived' | 'tapped';
  notification: NotificationRef;
}

export type PushHandler = (message: PushMessage) => void;

export interface PushGateway {
  /** Gives the server this device's push token. */
  register(token: string): Promise<void>;
  /** Listens for the signed-in user, until the returned function is called. */
  onMessage(handler: PushHandler): () => void;
}
