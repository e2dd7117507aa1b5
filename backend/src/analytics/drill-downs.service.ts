import { Injectable } from '@nestjs/common';
import type { Day } from '#rules/days';
import type { DeliveryFigure } from '#rules/figures';
import { fromMilli } from '#rules/quantities';
import { seesWarnings } from '../access/visibility';
import { Database } from '../database/database';
import { readPage } from '../database/paging';
import { allOf, empty, type EpochMs, isoOf, join, sql } from '../database/sql';
import { DeliveryReader } from '../deliveries/delivery-reader.service';
import { indexFor } from '../deliveries/indexes';
import { ApiError, found } from '../http/api-error';
import {
  AMOUNTS,
  APPROVED,
  countConditions,
  HAS_TURNAROUND,
  IN_BUNDLES,
  overdueOn,
  type Quantity,
  quantityTerms,
  UNIT_FACTOR,
} from './definitions';
import type {
  FigureDeliveriesQuery,
  FigureRequestsQuery,
} from './dto/analytics-input.dto';
import type {
  FigureDeliveryPage,
  FigureRequestDto,
  FigureRequestPage,
} from './dto/figures.dto';
import {
  decisionsIn,
  deliveriesIn,
  deliveriesOf,
  hasPlaceFilter,
  portions,
  type Scope,
} from './scope';
import { mapValues, shareFromMilli } from './totals';
import { decisionTenths, reviewTenths } from './turnaround';

interface ShareRow {
  id: string;
  milli: number;
  fraction: number;
  tenths: number | null;
}

interface RequestRow extends Pick<FigureRequestDto, 'id' | 'status' | 'unit'> {
  quantityMilli: number;
  decidedAt: EpochMs;
  tenths: number;
  shedName: string;
  shedNameGu: string | null;
  fodderName: string;
  fodderNameGu: string;
}

function termsOn(today: Day): Record<DeliveryFigure, Quantity> {
  const counts = {
    ...countConditions(today),
    turnaround: HAS_TURNAROUND,
    overdue: overdueOn(today),
  };
  return {
    ...mapValues(counts, (where) => ({ where, amount: AMOUNTS.ordered })),
    ...quantityTerms(today),
  };
}

/** The rows behind a figure, latest first. */
@Injectable()
export class DrillDowns {
  constructor(
    private readonly db: Database,
    private readonly reader: DeliveryReader,
  ) {}

  async deliveries(
    scope: Scope,
    { figure, measure, status, limit, cursor }: FigureDeliveriesQuery,
  ): Promise<FigureDeliveryPage> {
    if (figure === 'warned' && !seesWarnings(scope.caller))
      throw new ApiError('forbidden');
    const { where, amount } = termsOn(scope.today)[figure];
    const condition = allOf(
      figure === 'overdue' ? deliveriesOf(scope) : deliveriesIn(scope),
      where,
      measure && (measure === 'kg' ? sql`NOT ${IN_BUNDLES}` : IN_BUNDLES),
      status && sql`d.status = ${status}`,
    );
    const { items, nextCursor } = await this.reader.page(
      scope.caller,
      {
        alternatives: [condition],
        order: 'latest',
        index: indexFor(scope.caller, scope, {
          byStatus: figure === 'overdue',
        }),
      },
      { limit, cursor },
    );
    if (items.length === 0) return { items: [], nextCursor };

    const isSplit = hasPlaceFilter(scope);
    const rows = await this.db.rows<ShareRow>(sql`
      SELECT d.id, ${amount} * ${UNIT_FACTOR} AS milli, ${reviewTenths(this.db.engine)} AS tenths,
        ${isSplit ? sql`COALESCE(p.fraction, 0)` : sql`1`} AS fraction
      FROM Delivery d ${isSplit ? sql`LEFT JOIN ${portions(scope)} p ON p.setId = d.villageSetId` : empty}
      WHERE d.id IN (${join(items.map((item) => item.id))})`);
    const shares = new Map(rows.map((row) => [row.id, row]));
    return {
      nextCursor,
      items: items.map((item) => {
        const { milli, fraction: portion, tenths } = found(shares.get(item.id));
        return {
          ...item,
          share: shareFromMilli(milli * portion),
          measure: item.unit === 'bundle' ? 'bundles' : 'kg',
          portion,
          reviewHours: tenths === null ? null : tenths / 10,
        };
      }),
    };
  }

  requests(
    scope: Scope,
    query: FigureRequestsQuery,
  ): Promise<FigureRequestPage> {
    return readPage<RequestRow, FigureRequestDto>(
      this.db,
      {
        select: sql`
          SELECT r.id, r.status, r.quantityMilli, r.unit, r.decidedAt, ${decisionTenths(this.db.engine)} AS tenths,
            s.name AS shedName, s.nameGu AS shedNameGu, f.nameEn AS fodderName, f.nameGu AS fodderNameGu
          FROM FodderRequest r LEFT JOIN Shed s ON s.id = r.shedId LEFT JOIN FodderType f ON f.id = r.fodderTypeId`,
        where: allOf(
          decisionsIn(scope),
          query.figure === 'approved' && APPROVED,
        ),
        keys: [
          ['r.decidedAt', 'decidedAt'],
          ['r.id', 'id'],
        ],
        isByInstant: true,
        descending: true,
      },
      query,
      (row) => ({
        id: row.id,
        status: row.status,
        shed: { name: row.shedName, nameGu: row.shedNameGu },
        fodder: { name: row.fodderName, nameGu: row.fodderNameGu },
        quantity: fromMilli(row.quantityMilli),
        unit: row.unit,
        decidedAt: isoOf(row.decidedAt),
        hours: row.tenths / 10,
      }),
    );
  }
}
