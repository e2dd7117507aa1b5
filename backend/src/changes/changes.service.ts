import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY_MS } from '#rules/days';
import type { Caller, KeyedCall } from '../access/caller';
import { Clock } from '../config/clock';
import { CodeCipher } from '../config/code-cipher';
import { Database, type Transaction } from '../database/database';
import { ApiError } from '../http/api-error';

export const KEY_LIFETIME_MS = 30 * DAY_MS;

function inKeyOrder(_: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value))
    return value;
  return Object.fromEntries(
    Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)),
  );
}

/** Every change that a signed-in user makes goes through `commit`. */
@Injectable()
export class Changes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly cipher: CodeCipher,
  ) {}

  /**
   * Runs `work` in a transaction, once per Idempotency-Key. It returns a short
   * outcome, usually the record's id, which a replay gets without running it.
   */
  commit(
    caller: Caller,
    work: (tx: Transaction) => Promise<string>,
  ): Promise<string> {
    const call = caller.keyedCall;
    if (!call) return this.db.transaction(work);

    const identity = { userId: caller.id, callKey: call.key };
    const fingerprint = this.fingerprintOf(call);
    return this.db.transaction(async (tx) => {
      const claim = {
        ...identity,
        fingerprint,
        outcome: '',
        createdAt: this.clock.now(),
      };
      // An overlapping twin waits here until the first has committed.
      if ((await this.db.insertNew(tx, 'IdempotencyKey', [claim])) === 0) {
        const first = await tx.idempotencyKey.findFirstOrThrow({
          where: identity,
        });
        if (first.createdAt > this.clock.after(-KEY_LIFETIME_MS)) {
          if (first.fingerprint !== fingerprint)
            throw new ApiError('idempotency_conflict');
          return first.outcome;
        }
      }
      const outcome = await work(tx);
      await tx.idempotencyKey.updateMany({
        where: identity,
        data: { ...claim, outcome },
      });
      return outcome;
    });
  }

  // Keyed, because a body may hold a delivery code.
  private fingerprintOf({ path, body, file }: KeyedCall): string {
    const fileDigest = file && createHash('sha256').update(file).digest('hex');
    return this.cipher.hash(
      path,
      JSON.stringify([body ?? {}, fileDigest], inKeyOrder),
    );
  }
}
