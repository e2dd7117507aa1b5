import { Injectable } from '@nestjs/common';
import type { FeedbackStatus } from '#rules/feedback';
import type { Caller } from '../access/caller';
import { Changes } from '../changes/changes.service';
import { type Allowance, RateLimits } from '../changes/rate-limits.service';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import type { Feedback, FeedbackReply } from '../generated/mysql/client';
import { ApiError, invalidInput } from '../http/api-error';
import { Notifier } from '../notifications/notifier.service';
import type {
  FeedbackChanges,
  FeedbackReplyBody,
} from './dto/feedback-input.dto';
import { type Part, reportFor } from './feedback-access';

const REPLIES_PER_SENDER: Allowance = {
  name: 'report-reply',
  times: 60,
  perMinutes: 60,
};

type Words = Pick<
  FeedbackReply,
  'authorId' | 'authorRole' | 'message' | 'internal'
>;

function refuseUnless(isAllowed: boolean): void {
  if (!isAllowed) throw new ApiError('forbidden');
}

/** All that happens to a report after it has arrived. */
@Injectable()
export class Threads {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly limits: RateLimits,
    private readonly notifier: Notifier,
  ) {}

  /** Returns the reply's id. */
  reply(
    caller: Caller,
    id: string,
    { message, internal = false }: FeedbackReplyBody,
  ): Promise<string> {
    const words = {
      authorId: caller.id,
      authorRole: caller.role,
      message,
      internal,
    };
    return this.act(caller, id, async (tx, report, part) => {
      if (internal) {
        refuseUnless(part === 'desk');
        return this.append(tx, report, words);
      }
      if (part === 'sender') {
        await this.limits.spend(tx, REPLIES_PER_SENDER, caller.id);
        await this.move(tx, report, 'open');
        await tx.feedback.update({
          where: { id },
          data: { activityId: newId() },
        });
        return this.append(tx, report, words);
      }
      for (const duplicate of await this.followersOf(tx, report, part))
        await this.answer(tx, duplicate, words);
      return this.answer(tx, report, words);
    });
  }

  change(
    caller: Caller,
    id: string,
    { status, helpful, assigneeId, duplicateOfId }: FeedbackChanges,
  ): Promise<string> {
    return this.act(caller, id, async (tx, report, part) => {
      if (helpful !== undefined) refuseUnless(part === 'sender');
      if (status === 'answered') refuseUnless(part !== 'sender');
      if (assigneeId !== undefined || duplicateOfId !== undefined)
        refuseUnless(caller.role === 'admin' && !caller.readOnly);

      if (assigneeId) await this.checkAssignee(tx, assigneeId);
      await tx.feedback.updateMany({
        where: { id },
        data: { helpful, assigneeId },
      });
      if (duplicateOfId !== undefined)
        await this.markDuplicate(tx, report, duplicateOfId);
      if (status === 'closed')
        for (const duplicate of await this.followersOf(tx, report, part))
          await this.move(tx, duplicate, status);
      if (status) {
        const current = await tx.feedback.findUniqueOrThrow({ where: { id } });
        await this.move(tx, current, status);
      }
      return id;
    });
  }

  markRead(caller: Caller, id: string): Promise<string> {
    return this.act(caller, id, async (tx, _, part) => {
      refuseUnless(part === 'sender');
      await tx.feedback.update({ where: { id }, data: { unread: false } });
      await tx.notification.updateMany({
        where: { userId: caller.id, isRead: false, refId: id },
        data: { isRead: true },
      });
      return id;
    });
  }

  private act(
    caller: Caller,
    id: string,
    work: (tx: Transaction, report: Feedback, part: Part) => Promise<string>,
  ): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      await this.db.lock(tx, 'Feedback', id);
      const { report, part } = await reportFor(tx, caller, id);
      refuseUnless(part === 'sender' || !caller.readOnly);
      return work(tx, report, part);
    });
  }

  /**
   * The duplicates that share in what the desk does. A signed-out sender is
   * left out: that report stays open until somebody has phoned.
   */
  private async followersOf(
    tx: Transaction,
    report: Feedback,
    part: Part,
  ): Promise<Feedback[]> {
    if (part !== 'desk') return [];
    return tx.feedback.findMany({
      where: { duplicateOfId: report.id, userId: { not: null } },
    });
  }

  private async append(
    tx: Transaction,
    report: Feedback,
    words: Words,
  ): Promise<string> {
    const id = newId();
    await tx.feedbackReply.create({
      data: {
        ...words,
        id,
        feedbackId: report.id,
        createdAt: this.clock.now(),
      },
    });
    return id;
  }

  private async answer(
    tx: Transaction,
    report: Feedback,
    words: Words,
  ): Promise<string> {
    await tx.feedback.update({
      where: { id: report.id },
      data: {
        status: 'answered',
        unread: true,
        helpful: null,
        activityId: newId(),
        firstReplyAt: report.firstReplyAt ?? this.clock.now(),
        closedAt: null,
      },
    });
    if (report.userId)
      await this.notifier.tell(
        tx,
        [report.userId],
        'feedback_reply',
        report.id,
        { text: report.subject },
      );
    return this.append(tx, report, words);
  }

  private async move(
    tx: Transaction,
    report: Feedback,
    status: FeedbackStatus,
  ): Promise<void> {
    if (report.status === status) return;
    const now = this.clock.now();
    await tx.feedback.update({
      where: { id: report.id },
      data: {
        status,
        closedAt: status === 'closed' ? now : null,
        ...(status === 'open' && { openedAt: now, activityId: newId() }),
      },
    });
  }

  private async checkAssignee(tx: Transaction, id: string): Promise<void> {
    const user = await tx.user.findUnique({ where: { id } });
    if (!user) throw invalidInput({ assigneeId: 'not_found' });
    if (!user.active) throw invalidInput({ assigneeId: 'inactive' });
    if (user.role !== 'admin' || user.readOnly)
      throw invalidInput({ assigneeId: 'wrong_role' });
  }

  /** Chains are flattened. An answer that the original already has is not passed on. */
  private async markDuplicate(
    tx: Transaction,
    { id }: Feedback,
    chosenId: string | null,
  ): Promise<void> {
    if (chosenId === null) {
      await tx.feedback.update({
        where: { id },
        data: { duplicateOfId: null },
      });
      return;
    }
    await this.db.lock(tx, 'Feedback', chosenId);
    const chosen = await tx.feedback.findUnique({ where: { id: chosenId } });
    if (!chosen) throw invalidInput({ duplicateOfId: 'not_found' });
    const duplicateOfId = chosen.duplicateOfId ?? chosen.id;
    if (duplicateOfId === id)
      throw invalidInput({ duplicateOfId: 'not_allowed' });
    await tx.feedback.updateMany({
      where: { OR: [{ id }, { duplicateOfId: id }] },
      data: { duplicateOfId },
    });
  }
}
