import { IntersectionType } from '@nestjs/swagger';
import {
  DELIVERY_STATUSES,
  type DeliveryStatus,
  type Language,
  LANGUAGES,
} from '#rules/enums';
import {
  DELIVERY_FIGURES,
  type DeliveryFigure,
  type Dimension,
  DIMENSIONS,
  type Measure,
  MEASURES,
} from '#rules/figures';
import { LIMITS } from '#rules/limits';
import { ChoiceField, DayField, IdField, TextField } from '../../http/fields';
import { PageQuery } from '../../http/page.dto';

const optional = { optional: true };

export class FiguresQuery {
  /** The default is 29 days before `to`. At most five years in all. */
  @DayField(optional)
  from?: string;

  /** Included. The default is today. */
  @DayField(optional)
  to?: string;

  @IdField(optional)
  villageId?: string;

  @TextField(LIMITS.nameLength, optional)
  district?: string;

  @IdField(optional)
  shedId?: string;

  @IdField(optional)
  supervisorId?: string;

  @IdField(optional)
  vendorId?: string;

  @IdField(optional)
  fodderTypeId?: string;
}

class PagedFiguresQuery extends IntersectionType(FiguresQuery, PageQuery) {}

export class BreakdownQuery extends PagedFiguresQuery {
  @ChoiceField(DIMENSIONS)
  by!: Dimension;

  /** `most`: by received quantity, the default. `worst`: lowest on-time-in-full rate first. Days and months are in date order. */
  @ChoiceField(['most', 'worst', 'name'], optional)
  order?: 'most' | 'worst' | 'name';
}

export class FigureDeliveriesQuery extends PagedFiguresQuery {
  /** `overdue` ignores the period. */
  @ChoiceField(DELIVERY_FIGURES)
  figure!: DeliveryFigure;

  /** Only deliveries that are weighed, or only those in bundles. */
  @ChoiceField(MEASURES, optional)
  measure?: Measure;

  @ChoiceField(DELIVERY_STATUSES, optional)
  status?: DeliveryStatus;
}

export class FigureRequestsQuery extends PagedFiguresQuery {
  @ChoiceField(['decided', 'approved'])
  figure!: 'decided' | 'approved';
}

export class ReachQuery extends PagedFiguresQuery {
  @ChoiceField(['sheds', 'villages'])
  of!: 'sheds' | 'villages';
}

export class ExportQuery extends FiguresQuery {
  /** Of the report; the default is the caller's. The ledger has names in both. */
  @ChoiceField(LANGUAGES, optional)
  language?: Language;
}
