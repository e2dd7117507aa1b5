import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Clock } from '../config/clock';
import { Log } from '../config/log';
import { Database } from '../database/database';
import { KEY_LIFETIME_MS } from './changes.service';

const EVERY_MS = 10 * 60_000;

/** Deletes what has expired. Nothing relies on it: every read checks expiry itself. */
@Injectable()
export class Housekeeping implements OnApplicationBootstrap, OnModuleDestroy {
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {}

  onApplicationBootstrap(): void {
    this.timer = setInterval(() => {
      this.sweep().catch((error: unknown) =>
        this.log.lines.warn({ err: error }, 'housekeeping failed'),
      );
    }, EVERY_MS).unref();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  sweep(): Promise<void> {
    const past = { lt: this.clock.now() };
    return this.db.transaction(async (tx) => {
      await tx.session.deleteMany({ where: { expiresAt: past } });
      await tx.signInCode.deleteMany({ where: { expiresAt: past } });
      await tx.rateLimit.deleteMany({ where: { resetsAt: past } });
      await tx.idempotencyKey.deleteMany({
        where: { createdAt: { lt: this.clock.after(-KEY_LIFETIME_MS) } },
      });
    });
  }
}
