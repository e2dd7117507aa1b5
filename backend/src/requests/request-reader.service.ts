import { Injectable } from '@nestjs/common';
import type { FodderCategory } from '#rules/enums';
import { fromMilli } from '#rules/quantities';
import type { Caller } from '../access/caller';
import { visible, visibleTo } from '../access/visibility';
import { Database } from '../database/database';
import { readPage } from '../database/paging';
import { allOf, type EpochMs, isoOf, sql } from '../database/sql';
import { EventLog } from '../events/event-log.service';
import type { FodderRequest } from '../generated/mysql/client';
import type { RequestQuery } from './dto/request-input.dto';
import type {
  RequestDetailDto,
  RequestDto,
  RequestPage,
} from './dto/request.dto';
import { weekdaysOf } from './stored-fields';

interface RequestRow extends Omit<
  FodderRequest,
  'decidedAt' | 'createdAt' | 'updatedAt'
> {
  decidedAt: EpochMs | null;
  createdAt: EpochMs;
  updatedAt: EpochMs;
  vendorName: string | null;
  shedName: string;
  shedNameGu: string | null;
  cattleCount: number;
  villageNames: string;
  villageNamesGu: string;
  fodderName: string;
  fodderNameGu: string;
  category: FodderCategory;
}

const SELECT = sql`
  SELECT r.*, u.name AS vendorName, s.name AS shedName, s.nameGu AS shedNameGu, s.cattleCount,
    v.name AS villageNames, v.nameGu AS villageNamesGu, f.nameEn AS fodderName, f.nameGu AS fodderNameGu, f.category
  FROM FodderRequest r
  LEFT JOIN Shed s ON s.id = r.shedId
  LEFT JOIN VillageSet v ON v.id = s.villageSetId
  LEFT JOIN FodderType f ON f.id = r.fodderTypeId
  LEFT JOIN User u ON u.id = r.vendorId`;

function toRequest(row: RequestRow): RequestDto {
  return {
    id: row.id,
    shedId: row.shedId,
    fodderTypeId: row.fodderTypeId,
    quantity: fromMilli(row.quantityMilli),
    unit: row.unit,
    frequency: row.frequency,
    customDays: weekdaysOf(row.customDays),
    startDate: row.startDate,
    endDate: row.endDate,
    note: row.note,
    status: row.status,
    version: row.version,
    rejectReason: row.rejectReason,
    vendorId: row.vendorId,
    vendorName: row.vendorName,
    decidedBy: row.decidedBy,
    decidedAt: isoOf(row.decidedAt),
    createdAt: isoOf(row.createdAt),
    updatedAt: isoOf(row.updatedAt),
    shed: {
      name: row.shedName,
      nameGu: row.shedNameGu,
      cattleCount: row.cattleCount,
    },
    villages: { name: row.villageNames, nameGu: row.villageNamesGu },
    fodder: {
      name: row.fodderName,
      nameGu: row.fodderNameGu,
      category: row.category,
    },
  };
}

@Injectable()
export class RequestReader {
  constructor(
    private readonly db: Database,
    private readonly events: EventLog,
  ) {}

  list(caller: Caller, query: RequestQuery): Promise<RequestPage> {
    const { status, shedId, order } = query;
    const where = allOf(
      visibleTo(caller, 'r'),
      status && sql`r.status = ${status}`,
      shedId && sql`r.shedId = ${shedId}`,
    );
    return readPage(
      this.db,
      {
        select: SELECT,
        where,
        keys: [['r.id', 'id']],
        descending: order !== 'oldest',
      },
      query,
      toRequest,
    );
  }

  async detail(caller: Caller, id: string): Promise<RequestDetailDto> {
    const row = visible(
      caller,
      await this.db.firstRow<RequestRow>(sql`${SELECT} WHERE r.id = ${id}`),
    );
    return {
      ...toRequest(row),
      events: await this.events.timeline({ requestId: id }),
    };
  }
}
