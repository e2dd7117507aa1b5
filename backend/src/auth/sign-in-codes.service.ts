import { Injectable } from '@nestjs/common';
import { LIMITS } from '#rules/limits';
import { type Allowance, RateLimits } from '../changes/rate-limits.service';
import { Clock } from '../config/clock';
import { CodeCipher, randomCode } from '../config/code-cipher';
import { Database } from '../database/database';
import type { User } from '../generated/mysql/client';
import { ApiError } from '../http/api-error';
import { SmsGateway } from './sms.gateway';

const CODE_LIFETIME_MS = 5 * 60_000;

/** Signing in clears both, so they only ever stop codes that nobody used. */
const SENDS_PER_NUMBER: Allowance[] = [
  { name: 'sms', times: 5, perMinutes: 15 },
  { name: 'sms-daily', times: 20, perMinutes: 24 * 60 },
];

/** Registered numbers are not counted, because a whole village may share one address. */
const UNKNOWN_NUMBERS_PER_ADDRESS: Allowance = {
  name: 'unknown-number',
  times: 300,
  perMinutes: 60,
};

@Injectable()
export class SignInCodes {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly cipher: CodeCipher,
    private readonly limits: RateLimits,
    private readonly sms: SmsGateway,
  ) {}

  /** Returns when the code expires. */
  async send(phone: string, address: string): Promise<Date> {
    const user = await this.registeredUser(phone, address);
    const code = randomCode();
    const fresh = {
      codeHash: this.cipher.hash(phone, code),
      attempts: 0,
      expiresAt: this.clock.after(CODE_LIFETIME_MS),
    };

    await this.db.transaction(async (tx) => {
      await this.db.lock(tx, 'User', user.id);
      for (const allowance of SENDS_PER_NUMBER)
        await this.limits.spend(tx, allowance, phone);
      await tx.signInCode.upsert({
        where: { phone },
        create: { phone, ...fresh },
        update: fresh,
      });
    });
    await this.sms.sendCode(phone, code, user.language);
    return fresh.expiresAt;
  }

  /** Uses the code up, and returns its user. */
  async redeem(phone: string, code: string, address: string): Promise<User> {
    const user = await this.registeredUser(phone, address);
    // A wrong try is returned, not thrown, so that its count is committed.
    const isRight = await this.db.transaction(async (tx) => {
      await this.db.lock(tx, 'User', user.id);
      const sent = await tx.signInCode.findUnique({ where: { phone } });
      if (
        !sent ||
        sent.expiresAt <= this.clock.now() ||
        sent.attempts >= LIMITS.codeAttempts
      )
        return false;
      if (!this.cipher.matches(phone, code, sent.codeHash)) {
        await tx.signInCode.update({
          where: { phone },
          data: { attempts: sent.attempts + 1 },
        });
        return false;
      }
      await tx.signInCode.delete({ where: { phone } });
      await this.limits.forgive(tx, SENDS_PER_NUMBER, phone);
      return true;
    });
    if (!isRight) throw new ApiError('wrong_sign_in_code');
    return user;
  }

  private async registeredUser(phone: string, address: string): Promise<User> {
    const user = await this.db.client.user.findUnique({ where: { phone } });
    if (user?.active) return user;
    await this.db.transaction((tx) =>
      this.limits.spend(tx, UNKNOWN_NUMBERS_PER_ADDRESS, address),
    );
    throw new ApiError('not_registered');
  }
}
