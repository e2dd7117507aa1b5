import { Injectable } from '@nestjs/common';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { ApiError } from '../http/api-error';

export interface Allowance {
  name: string;
  times: number;
  perMinutes: number;
}

const bucketOf = (allowance: Allowance, subject: string): string =>
  `${allowance.name}:${subject.slice(0, 64)}`;

/** Counted in the database, so that every server process shares one count. */
@Injectable()
export class RateLimits {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Uses one of the subject's turns, or throws a 429. */
  async spend(
    tx: Transaction,
    allowance: Allowance,
    subject: string,
  ): Promise<void> {
    const bucket = bucketOf(allowance, subject);
    const now = this.clock.now();
    const fresh = {
      used: 0,
      resetsAt: this.clock.after(allowance.perMinutes * 60_000),
    };

    if (!(await tx.rateLimit.count({ where: { bucket } })))
      await this.db.insertNew(tx, 'RateLimit', [{ bucket, ...fresh }]);
    await tx.rateLimit.updateMany({
      where: { bucket, resetsAt: { lte: now } },
      data: fresh,
    });
    const { count } = await tx.rateLimit.updateMany({
      where: { bucket, used: { lt: allowance.times } },
      data: { used: { increment: 1 } },
    });
    if (count === 1) return;

    const { resetsAt } = await tx.rateLimit.findUniqueOrThrow({
      where: { bucket },
    });
    throw new ApiError('too_often', {
      retryAfterSeconds: Math.ceil((resetsAt.getTime() - now.getTime()) / 1000),
    });
  }

  async forgive(
    tx: Transaction,
    allowances: Allowance[],
    subject: string,
  ): Promise<void> {
    await tx.rateLimit.deleteMany({
      where: {
        bucket: {
          in: allowances.map((allowance) => bucketOf(allowance, subject)),
        },
      },
    });
  }
}
