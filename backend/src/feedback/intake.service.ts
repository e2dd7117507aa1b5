import { Injectable } from '@nestjs/common';
import {
  FEEDBACK_LIMITS,
  reachesSupervisor,
  TOPICS_OF,
  withoutSecrets,
} from '#rules/feedback';
import type { Caller } from '../access/caller';
import { visible } from '../access/visibility';
import { Changes } from '../changes/changes.service';
import { type Allowance, RateLimits } from '../changes/rate-limits.service';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import type { Prisma } from '../generated/mysql/client';
import { invalidInput, refuseProblems } from '../http/api-error';
import type {
  FeedbackBody,
  SignedOutFeedbackBody,
} from './dto/feedback-input.dto';
import type { FeedbackReceiptDto } from './dto/feedback.dto';
import { FIRST_REPORT_NUMBER, referenceOf } from './references';

const hourly = (name: string, times: number): Allowance => ({
  name,
  times,
  perMinutes: 60,
});
const PER_USER = hourly('report', FEEDBACK_LIMITS.reportsPerHour);
const PER_NUMBER = hourly('signed-out-report', 3);
/** A whole village may be behind one address. */
const PER_ADDRESS = hourly('signed-out-address', 60);

const OWNERS = { shedId: true, supervisorId: true, vendorId: true } as const;

type NewReport = Omit<
  Prisma.FeedbackUncheckedCreateInput,
  'id' | 'reference' | 'activityId' | 'status' | 'createdAt' | 'openedAt'
>;

/** Takes in new reports. */
@Injectable()
export class Intake {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
  ) {}

  receive(caller: Caller, body: FeedbackBody): Promise<string> {
    const { topic = 'other', language, diagnostics, ...fields } = body;
    refuseProblems({
      topic: TOPICS_OF[body.kind].includes(topic) ? undefined : 'invalid',
      requestId: body.requestId && body.deliveryId ? 'not_allowed' : undefined,
    });
    return this.changes.commit(caller, async (tx) => {
      await this.limits.spend(tx, PER_USER, caller.id);
      await this.checkScreenshot(tx, caller, body);
      const shedId = (await this.linkedShed(tx, caller, body)) ?? caller.shedId;
      const { id } = await this.store(tx, {
        ...fields,
        topic,
        userId: caller.id,
        role: caller.role,
        language: language ?? caller.language,
        routedShedId: reachesSupervisor(caller.role, body) ? shedId : null,
        diagnostics:
          diagnostics &&
          JSON.stringify({
            ...diagnostics,
            error: diagnostics.error && withoutSecrets(diagnostics.error),
          }),
      });
      return id;
    });
  }

  /** It never looks at the accounts, so it cannot tell a stranger who has one. */
  receiveSignedOut(
    { phone, message, language = 'en', appVersion = '' }: SignedOutFeedbackBody,
    address: string,
  ): Promise<FeedbackReceiptDto> {
    return this.db.transaction(async (tx) => {
      await this.limits.spend(tx, PER_ADDRESS, address);
      // With no user there is no idempotency key: the same words are the same report.
      const earlier = await tx.feedback.findFirst({
        where: { phone, message, status: 'open' },
        select: { id: true, reference: true },
      });
      if (earlier) return earlier;
      await this.limits.spend(tx, PER_NUMBER, phone);
      return this.store(tx, {
        kind: 'bug',
        topic: 'sign_in',
        severity: 'blocking',
        subject: 'Cannot sign in',
        phone,
        message,
        language,
        appVersion,
      });
    });
  }

  private async checkScreenshot(
    tx: Transaction,
    caller: Caller,
    { screenshotKey: storageKey }: FeedbackBody,
  ): Promise<void> {
    if (!storageKey) return;
    const where = {
      storageKey,
      ownerId: caller.id,
      kind: 'screenshot',
    } as const;
    if (!(await tx.photo.count({ where })))
      throw invalidInput({ screenshotKey: 'not_found' });
  }

  private async linkedShed(
    tx: Transaction,
    caller: Caller,
    { requestId, deliveryId }: FeedbackBody,
  ): Promise<string | undefined> {
    const id = deliveryId ?? requestId;
    if (!id) return undefined;
    const query = { where: { id }, select: OWNERS };
    const record = await (deliveryId
      ? tx.delivery.findUnique(query)
      : tx.fodderRequest.findUnique(query));
    return visible(caller, record).shedId;
  }

  private async store(
    tx: Transaction,
    report: NewReport,
  ): Promise<FeedbackReceiptDto> {
    if (!(await tx.feedbackCounter.count()))
      await this.db.insertNew(tx, 'FeedbackCounter', [
        { id: 1, last: FIRST_REPORT_NUMBER - 1 },
      ]);
    await tx.feedbackCounter.updateMany({ data: { last: { increment: 1 } } });
    const { last } = await tx.feedbackCounter.findFirstOrThrow();
    const id = newId();
    const now = this.clock.now();
    return tx.feedback.create({
      data: {
        ...report,
        id,
        reference: referenceOf(last),
        activityId: id,
        status: 'open',
        createdAt: now,
        openedAt: now,
      },
      select: { id: true, reference: true },
    });
  }
}
