import type { FodderCategory, RequestStatus, Unit } from '#rules/enums';
import { DeliveryDto } from '../../deliveries/dto/delivery.dto';
import { NamedDto } from '../../directory/dto/directory.dto';
import { PageOf } from '../../http/page.dto';

/** Each name is a `figure` of GET /analytics/deliveries. */
export class CountsDto {
  total!: number;
  due!: number;
  arrived!: number;
  missed!: number;
  excused!: number;
  served!: number;
  onTime!: number;
  onTimeInFull!: number;
  varied!: number;
  everFlagged!: number;
  reviewed!: number;
  /** Zero for those who may not see warnings. */
  warned!: number;
}

/** Each name but `fillRate` is a `figure` of GET /analytics/deliveries. */
export class QuantitiesDto {
  ordered!: number;
  received!: number;
  verified!: number;
  awaiting!: number;
  flagged!: number;
  cancelled!: number;
  open!: number;
  shortfall!: number;
  dueOrdered!: number;
  filled!: number;
  /** The part of `received` that is dry fodder. */
  dry!: number;
  green!: number;
  /** `filled` / `dueOrdered`. */
  fillRate!: number | null;
}

export class RateDto {
  count!: number;
  of!: number;
  /** From 0 to 1; null when there is nothing to divide by. */
  rate!: number | null;
}

export class RatesDto {
  onTime!: RateDto;
  onTimeInFull!: RateDto;
  variance!: RateDto;
  flag!: RateDto;
}

export class FiguresDto {
  counts!: CountsDto;
  kg!: QuantitiesDto;
  bundles!: QuantitiesDto;
  rates!: RatesDto;
}

export class PeriodFiguresDto extends FiguresDto {
  from!: string;
  to!: string;
}

export class ReachDto {
  sheds!: number;
  villages!: number;
  cattle!: number;
}

export class KgPerAnimalDto {
  dry!: number | null;
  green!: number | null;
  /** Bundles came too, and are not in the figure. */
  partial!: boolean;
}

export class PeriodSummaryDto extends PeriodFiguresDto {
  reach!: ReachDto;
  approval!: RateDto;
  kgPerAnimal!: KgPerAnimalDto;
}

/** To a tenth of an hour. */
export class HoursDto {
  count!: number;
  median!: number | null;
  p90!: number | null;
}

export class TurnaroundDto {
  decision!: HoursDto;
  review!: HoursDto;
}

export class SummaryDto extends PeriodSummaryDto {
  asOf!: string;
  turnaround!: TurnaroundDto;
  previous!: PeriodSummaryDto;
}

export class BreakdownRowDto extends FiguresDto {
  /** A record's id, a district's name, a day or YYYY-MM. */
  id!: string;
  name!: string;
  nameGu!: string | null;
  /** For fodder. */
  category?: FodderCategory;
}

export class BreakdownPage extends PageOf(BreakdownRowDto) {}

export class FigureDeliveryDto extends DeliveryDto {
  /** What it adds to a quantity figure, in `measure`; for a count, its ordered quantity. */
  share!: number;
  measure!: 'kg' | 'bundles';
  /** Below 1 when a village or district filter takes part of a shared shed. */
  portion!: number;
  /** From delivery to first review. */
  reviewHours!: number | null;
}

export class FigureDeliveryPage extends PageOf(FigureDeliveryDto) {}

export class FigureRequestDto {
  id!: string;
  status!: RequestStatus;
  shed!: NamedDto;
  fodder!: NamedDto;
  quantity!: number;
  unit!: Unit;
  decidedAt!: string;
  /** From request to decision. */
  hours!: number;
}

export class FigureRequestPage extends PageOf(FigureRequestDto) {}

/** A shed or a village. */
export class PlaceDto {
  id!: string;
  name!: string;
  nameGu!: string | null;
  /** Null for a village. */
  cattleCount!: number | null;
  lastServed!: string | null;
}

export class PlacePage extends PageOf(PlaceDto) {}
