import { Injectable } from '@nestjs/common';
import { type RequestFields, requestProblems } from '#rules/requests';
import type { Caller } from '../access/caller';
import { Changes } from '../changes/changes.service';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { newId } from '../database/ids';
import { References } from '../directory/references';
import { EventLog } from '../events/event-log.service';
import { found, refuseProblems } from '../http/api-error';
import { Notifier } from '../notifications/notifier.service';
import type { RequestBody, RequestChanges } from './dto/request-input.dto';
import { lockedRequest } from './locked-request';
import { fromStoredFields, toStoredFields } from './stored-fields';

/** What a shed does to its requests. Each method returns the request's id. */
@Injectable()
export class RequestsService {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly events: EventLog,
    private readonly notifier: Notifier,
    private readonly references: References,
  ) {}

  create(
    caller: Caller,
    { occurredAt, ...fields }: RequestBody,
  ): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      const shed = await this.references.shed(tx, found(caller.shedId));
      await this.check(tx, fields);
      const now = this.clock.now();
      const request = await tx.fodderRequest.create({
        data: {
          id: newId(),
          shedId: shed.id,
          supervisorId: shed.supervisorId,
          ...toStoredFields(fields),
          status: 'pending',
          version: 1,
          createdAt: now,
          updatedAt: now,
        },
      });
      await this.events.record(
        tx,
        caller,
        { requestId: request.id },
        { type: 'request_created', occurredAt, detail: fields },
      );
      await this.notifier.announce(tx, ['supervisor'], 'submitted', request);
      return request.id;
    });
  }

  edit(caller: Caller, id: string, changes: RequestChanges): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      const request = await lockedRequest(this.db, tx, caller, id, 'pending');
      const fields = { ...fromStoredFields(request), ...changes };
      await this.check(tx, fields);
      await tx.fodderRequest.update({
        where: { id },
        data: {
          ...toStoredFields(fields),
          version: request.version + 1,
          updatedAt: this.clock.now(),
        },
      });
      await this.events.record(
        tx,
        caller,
        { requestId: id },
        { type: 'request_edited', detail: changes },
      );
      return id;
    });
  }

  withdraw(caller: Caller, id: string): Promise<string> {
    return this.changes.commit(caller, async (tx) => {
      await lockedRequest(this.db, tx, caller, id, 'pending');
      await tx.fodderRequest.update({
        where: { id },
        data: { status: 'withdrawn', updatedAt: this.clock.now() },
      });
      await this.events.record(
        tx,
        caller,
        { requestId: id },
        { type: 'request_withdrawn' },
      );
      return id;
    });
  }

  private async check(tx: Transaction, fields: RequestFields): Promise<void> {
    refuseProblems(requestProblems(fields, this.clock.today()));
    await this.references.fodderType(tx, fields.fodderTypeId);
  }
}
