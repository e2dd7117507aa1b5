import type { PushGateway, PushHandler, PushMessage } from './PushGateway';

/** For tests: needs no phone or server, and emits the messages that it is given. */
export class LocalPushGateway implements PushGateway {
  token: string | undefined;
  private readonly handlers = new Set<PushHandler>();

  register(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  onMessage(handler: PushHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emit(message: PushMessage): void {
    this.handlers.forEach((handler) => handler(message));
  }
}
