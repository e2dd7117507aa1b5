import { Injectable } from '@nestjs/common';
import { LIMITS } from '#rules/limits';
import { warningsIn } from '#rules/warnings';
import type { Caller } from '../access/caller';
import {
  seesCodes,
  seesWarnings,
  visible,
  visibleTo,
} from '../access/visibility';
import { Clock } from '../config/clock';
import { CodeCipher } from '../config/code-cipher';
import { Database } from '../database/database';
import { type Listing, readPage } from '../database/paging';
import {
  allOf,
  anyOf,
  empty,
  type EpochMs,
  isoOf,
  join,
  sql,
  type Sql,
} from '../database/sql';
import type { ContactDto } from '../directory/dto/directory.dto';
import { aboutDelivery, EventLog } from '../events/event-log.service';
import type { PageQuery } from '../http/page.dto';
import type { PositionDto } from '../tracking/dto/location.dto';
import {
  COLUMNS,
  type DeliveryRow,
  deliveryTables,
  toDelivery,
  UNWARNED,
} from './delivery-rows';
import type { DeliveryQuery } from './dto/delivery-input.dto';
import type {
  DeliveryDetailDto,
  DeliveryDto,
  DeliveryPage,
  ProofPhotoDto,
} from './dto/delivery.dto';
import { indexFor } from './indexes';
import { type Order, VIEWS } from './views';

interface DetailRow
  extends
    DeliveryRow,
    Pick<DeliveryDetailDto, 'verifiedBy' | 'flagComment' | 'note'> {
  departedAt: EpochMs | null;
  verifiedAt: EpochMs | null;
  regNumber: string | null;
  driverName: string;
  driverPhone: string;
  vendorPhone: string;
  supervisorName: string;
  supervisorPhone: string;
}

type Stamped<Dto, Instant extends keyof Dto> = Omit<Dto, Instant> &
  Record<Instant, EpochMs>;

interface Selection {
  /** Conditions on the table `d`, of which a delivery meets any. */
  alternatives: Sql[];
  order: Order;
  index?: string;
}

const BY_DAY: Listing<DeliveryRow>['keys'] = [
  ['d.scheduledDate', 'scheduledDate'],
  ['d.id', 'id'],
];

const DETAIL_COLUMNS = sql`, d.departedAt, d.verifiedBy, d.verifiedAt, d.flagComment, d.regNumber, d.driverName, d.driverPhone,
  r.note, u.phone AS vendorPhone, o.name AS supervisorName, o.phone AS supervisorPhone`;

/** The code is not even read unless the caller may see it. */
function select(caller: Caller, tables: Sql, moreColumns = empty): Sql {
  return seesCodes(caller)
    ? sql`SELECT ${COLUMNS}${moreColumns}, c.sealedCode FROM ${tables} LEFT JOIN DeliveryCode c ON c.deliveryId = d.id`
    : sql`SELECT ${COLUMNS}${moreColumns} FROM ${tables}`;
}

@Injectable()
export class DeliveryReader {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly cipher: CodeCipher,
    private readonly events: EventLog,
  ) {}

  list(caller: Caller, query: DeliveryQuery): Promise<DeliveryPage> {
    const { requestId, shedId } = query;
    const filter = allOf(
      requestId && sql`d.requestId = ${requestId}`,
      shedId && sql`d.shedId = ${shedId}`,
    );
    const view = query.view && VIEWS[query.view];
    const matches = view?.matches(this.clock.today()) ?? [undefined];
    const byStatus = !!view && view !== VIEWS.history;
    return this.page(
      caller,
      {
        alternatives: matches.map((match) => allOf(filter, match)),
        order: view?.order ?? (requestId ? 'soonest' : 'latest'),
        index: requestId
          ? 'Delivery_requestId_scheduledDate_key'
          : indexFor(caller, { shedId }, { byStatus }),
      },
      query,
    );
  }

  byIds(caller: Caller, ids: string[]): Promise<DeliveryPage> {
    return this.page(
      caller,
      { alternatives: [sql`d.id IN (${join(ids)})`], order: 'soonest' },
      { limit: ids.length },
    );
  }

  /** Only those that the caller may see. */
  page(
    caller: Caller,
    { alternatives, order, index }: Selection,
    query: PageQuery,
  ): Promise<DeliveryPage> {
    const hint = index ? this.db.engine.usingIndex(index) : empty;
    const listing: Listing<DeliveryRow> = {
      select: select(caller, deliveryTables(hint)),
      where: anyOf(
        ...alternatives.map((condition) =>
          allOf(visibleTo(caller, 'd'), condition),
        ),
      ),
      keys: order === 'warned' ? [[UNWARNED, 'unwarned'], ...BY_DAY] : BY_DAY,
      descending: order === 'latest',
    };
    return readPage(this.db, listing, query, (row) =>
      this.present(caller, row),
    );
  }

  async detail(caller: Caller, id: string): Promise<DeliveryDetailDto> {
    const row = visible(
      caller,
      await this.db.firstRow<DetailRow>(sql`
        ${select(caller, deliveryTables(), DETAIL_COLUMNS)} JOIN FodderRequest r ON r.id = d.requestId JOIN User o ON o.id = d.supervisorId WHERE d.id = ${id}`),
    );
    const [photos, position, keepers, events] = await Promise.all([
      this.db.rows<Stamped<ProofPhotoDto, 'takenAt'>>(sql`
        SELECT id, kind, lat, lng, takenAt FROM Photo WHERE id IN (${row.fodderPhotoId}, ${row.billPhotoId}) ORDER BY kind = 'bill'`),
      this.db.firstRow<Stamped<PositionDto, 'recordedAt'>>(sql`
        SELECT lat, lng, accuracy, recordedAt FROM LocationPoint WHERE deliveryId = ${id} ORDER BY recordedAt DESC LIMIT 1`),
      this.db.rows<ContactDto>(
        sql`SELECT name, phone FROM User WHERE shedId = ${row.shedId} AND active = 1 ORDER BY id`,
      ),
      this.events.timeline(aboutDelivery(row)),
    ]);
    const { regNumber, driverName, driverPhone } = row;
    return {
      ...this.present(caller, row),
      attemptsLeft: LIMITS.codeAttempts - row.otpAttempts,
      departedAt: isoOf(row.departedAt),
      verifiedBy: row.verifiedBy,
      verifiedAt: isoOf(row.verifiedAt),
      flagComment: row.flagComment,
      note: row.note,
      vehicle:
        regNumber === null ? null : { regNumber, driverName, driverPhone },
      vendor: { name: row.vendorName, phone: row.vendorPhone },
      supervisor: { name: row.supervisorName, phone: row.supervisorPhone },
      keepers,
      photos: photos.map((photo) => ({
        ...photo,
        takenAt: isoOf(photo.takenAt),
      })),
      lastPosition: position
        ? { ...position, recordedAt: isoOf(position.recordedAt) }
        : null,
      events,
    };
  }

  private present(caller: Caller, row: DeliveryRow): DeliveryDto {
    const delivery = toDelivery(row);
    if (seesWarnings(caller)) delivery.warnings = warningsIn(row.warningBits);
    if (row.sealedCode)
      delivery.code = this.cipher.open(row.id, row.sealedCode);
    return delivery;
  }
}
