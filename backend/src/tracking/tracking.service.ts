import { Injectable } from '@nestjs/common';
import { warningBits } from '#rules/warnings';
import type { Caller } from '../access/caller';
import { visible } from '../access/visibility';
import { Changes } from '../changes/changes.service';
import { Clock } from '../config/clock';
import { Database, type Transaction } from '../database/database';
import { readPage } from '../database/paging';
import { type EpochMs, isoOf, sql } from '../database/sql';
import type { Delivery } from '../generated/mysql/client';
import { ApiError } from '../http/api-error';
import type { PageQuery } from '../http/page.dto';
import type {
  LocationPointDto,
  PointBody,
  TrailPage,
} from './dto/location.dto';

/** How far a phone's clock may differ from the server's. */
const CLOCK_SLACK_MS = 15 * 60_000;

const TRIP = {
  id: true,
  requestId: true,
  vendorId: true,
  departedAt: true,
  deliveredAt: true,
  cancelledAt: true,
} as const;
type Trip = Pick<Delivery, keyof typeof TRIP>;

@Injectable()
export class TrackingService {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
  ) {}

  /** Returns how many of the points belong to this delivery's trip. */
  async record(
    caller: Caller,
    id: string,
    points: PointBody[],
  ): Promise<number> {
    const outcome = await this.changes.commit(caller, async (tx) => {
      const trip = visible(
        caller,
        await tx.delivery.findUnique({ where: { id }, select: TRIP }),
      );
      if (!trip.departedAt) throw new ApiError('illegal_transition');

      // One truck carries all of the vendor's deliveries that are out.
      const alongside = await tx.delivery.findMany({
        where: {
          vendorId: caller.id,
          status: 'out_for_delivery',
          id: { not: id },
        },
        select: TRIP,
      });
      for (const other of alongside) await this.keep(tx, other, points);
      return String(await this.keep(tx, trip, points));
    });
    return Number(outcome);
  }

  async trail(
    caller: Caller,
    id: string,
    query: PageQuery,
  ): Promise<TrailPage> {
    visible(
      caller,
      await this.db.client.delivery.findUnique({
        where: { id },
        select: { shedId: true, supervisorId: true, vendorId: true },
      }),
    );
    return readPage(
      this.db,
      {
        select: sql`SELECT deliveryId, vendorId, lat, lng, accuracy, recordedAt FROM LocationPoint`,
        where: sql`deliveryId = ${id}`,
        keys: [['recordedAt', 'recordedAt']],
        isByInstant: true,
      },
      query,
      (
        row: Omit<LocationPointDto, 'id' | 'recordedAt'> & {
          recordedAt: EpochMs;
        },
      ) => ({
        id: `${id}-${row.recordedAt}`,
        ...row,
        recordedAt: isoOf(row.recordedAt),
      }),
    );
  }

  private async keep(
    tx: Transaction,
    trip: Trip,
    points: PointBody[],
  ): Promise<number> {
    const from = new Date(Number(trip.departedAt) - CLOCK_SLACK_MS);
    const to =
      trip.deliveredAt ?? trip.cancelledAt ?? this.clock.after(CLOCK_SLACK_MS);
    const kept = points.filter(
      ({ recordedAt }) => recordedAt >= from && recordedAt <= to,
    );

    if (kept.some((point) => point.mocked)) {
      await this.db.lock(tx, 'FodderRequest', trip.requestId);
      await tx.$executeRaw`UPDATE Delivery SET warningBits = warningBits | ${warningBits(['mocked_location'])} WHERE id = ${trip.id}`;
    }
    const rows = kept.map(({ lat, lng, accuracy, recordedAt }) => ({
      deliveryId: trip.id,
      vendorId: trip.vendorId,
      lat,
      lng,
      accuracy,
      recordedAt,
    }));
    await this.db.insertNew(tx, 'LocationPoint', rows);
    return kept.length;
  }
}
