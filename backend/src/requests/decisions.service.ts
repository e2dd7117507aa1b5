import { Injectable } from '@nestjs/common';
import { reasonProblem } from '#rules/requests';
import { deliveryDates } from '#rules/schedule';
import type { Caller } from '../access/caller';
import { Changes } from '../changes/changes.service';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { Scheduler } from '../deliveries/scheduler.service';
import { References } from '../directory/references';
import { EventLog } from '../events/event-log.service';
import type { FodderRequest } from '../generated/mysql/client';
import { ApiError, invalidInput, refuseProblems } from '../http/api-error';
import { Notifier } from '../notifications/notifier.service';
import type { DecisionBody } from './dto/request-input.dto';
import { lockedRequest } from './locked-request';
import { fromStoredFields } from './stored-fields';

/** What a supervisor does to a request. Each public method returns its id. */
@Injectable()
export class DecisionsService {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly events: EventLog,
    private readonly notifier: Notifier,
    private readonly references: References,
    private readonly scheduler: Scheduler,
  ) {}

  decide(
    caller: Caller,
    id: string,
    { decision, version, vendorId, reason = '' }: DecisionBody,
  ): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      const request = await lockedRequest(this.db, tx, caller, id, 'pending');
      if (request.version !== version) throw new ApiError('stale_version');
      await (decision === 'approve'
        ? this.approve(tx, caller, request, vendorId)
        : this.reject(tx, caller, request, reason));
      return id;
    });
  }

  changeVendor(caller: Caller, id: string, vendorId: string): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      await lockedRequest(this.db, tx, caller, id, 'approved');
      const vendor = await this.references.user(
        tx,
        'vendorId',
        vendorId,
        'vendor',
      );
      await this.scheduler.reassign(tx, caller, id, vendor);
      await tx.fodderRequest.update({
        where: { id },
        data: { vendorId, updatedAt: this.clock.now() },
      });
      return id;
    });
  }

  private async approve(
    tx: Transaction,
    caller: Caller,
    request: FodderRequest,
    vendorId?: string,
  ): Promise<void> {
    if (!vendorId) throw invalidInput({ vendorId: 'required' });
    const vendor = await this.references.user(
      tx,
      'vendorId',
      vendorId,
      'vendor',
    );
    await this.setDecision(tx, caller, request, {
      status: 'approved',
      vendorId,
    });
    await this.events.record(
      tx,
      caller,
      { requestId: request.id },
      {
        type: 'request_approved',
        detail: { vendorId, vendorName: vendor.name },
      },
    );
    const first = await this.scheduler.schedule(
      tx,
      caller,
      request,
      vendorId,
      deliveryDates(fromStoredFields(request)),
    );
    await this.notifier.announce(tx, ['shed'], 'approved', request, {
      day: first.scheduledDate,
    });
  }

  private async reject(
    tx: Transaction,
    caller: Caller,
    request: FodderRequest,
    reason: string,
  ): Promise<void> {
    refuseProblems({ reason: reasonProblem(reason) });
    await this.setDecision(tx, caller, request, {
      status: 'rejected',
      rejectReason: reason,
    });
    await this.events.record(
      tx,
      caller,
      { requestId: request.id },
      { type: 'request_rejected', comment: reason },
    );
    await this.notifier.announce(tx, ['shed'], 'rejected', request, {
      text: reason,
    });
  }

  private async setDecision(
    tx: Transaction,
    caller: Caller,
    { id }: FodderRequest,
    decision: Partial<FodderRequest>,
  ): Promise<void> {
    const now = this.clock.now();
    await tx.fodderRequest.update({
      where: { id },
      data: {
        ...decision,
        decidedBy: caller.id,
        decidedAt: now,
        updatedAt: now,
      },
    });
  }
}
