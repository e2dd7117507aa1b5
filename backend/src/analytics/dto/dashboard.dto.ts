import type { Role } from '#rules/enums';
import { DeliveryDto } from '../../deliveries/dto/delivery.dto';
import {
  BreakdownPage,
  BreakdownRowDto,
  FigureDeliveryPage,
  PeriodFiguresDto,
  SummaryDto,
} from './figures.dto';

export class RequestCountsDto {
  pending!: number;
  approved!: number;
  rejected!: number;
  completed!: number;
}

export class DayCountsDto {
  day!: string;
  arrived!: number;
  missed!: number;
  coming!: number;
}

export class SupplyDto {
  /** The day of the last delivery that is approved. It may have passed. */
  lastDay!: string;
  /** Its request, to ask for again. */
  requestId!: string;
}

export class ShedDashboardDto {
  nextDelivery!: DeliveryDto | null;
  requests!: RequestCountsDto;
  /** From the 1st to today. */
  thisMonth!: PeriodFiguresDto;
  /** The same days of last month. */
  lastMonth!: PeriodFiguresDto;
  /** This month's days that have something on them. */
  calendar!: DayCountsDto[];
  /** Six, oldest first, empty ones included. */
  months!: BreakdownRowDto[];
  supply!: SupplyDto | null;
}

export class StatusCountsDto {
  scheduled!: number;
  in_progress!: number;
  out_for_delivery!: number;
  delivered!: number;
  verified!: number;
  flagged!: number;
  cancelled!: number;
}

export class WaitingDto {
  count!: number;
  /** The instant since which the oldest has waited, if that is known. */
  since!: string | null;
}

/** What is ordered and not cancelled. */
export class LoadDto {
  deliveries!: number;
  kg!: number;
  bundles!: number;
}

export class FodderLoadDto extends LoadDto {
  id!: string;
  name!: string;
  nameGu!: string | null;
  category?: 'dry' | 'green';
}

export class DayLoadDto extends LoadDto {
  day!: string;
}

export class DayFodderLoadDto extends DayLoadDto {
  fodder!: FodderLoadDto[];
}

export class LoadVehicleDto {
  id!: string;
  regNumber!: string;
  capacityKg!: number;
  /** False when none is chosen for today, and this is the one last used or the largest. */
  chosenToday!: boolean;
}

export class VendorDashboardDto {
  today!: StatusCountsDto;
  todayLoad!: DayFodderLoadDto;
  tomorrowLoad!: DayFodderLoadDto;
  vehicle!: LoadVehicleDto | null;
  locked!: WaitingDto;
  flagged!: WaitingDto;
  /** Seven days from today, empty ones included. */
  week!: DayLoadDto[];
  /** The last 30 days. */
  recent!: PeriodFiguresDto;
  previous!: PeriodFiguresDto;
  /** Each of the last 30 days. */
  trend!: BreakdownRowDto[];
}

export class NeedsActionDto {
  approvals!: WaitingDto;
  verification!: WaitingDto;
  flagged!: WaitingDto;
  locked!: WaitingDto;
  /** Its rows are the figure `overdue`. */
  missed!: WaitingDto;
  unserved!: WaitingDto;
}

/** Over the last 30 days. Tables hold their first ten rows; GET /analytics/breakdown has the rest. */
export class InsightsDto {
  summary!: SummaryDto;
  /** Each day for a supervisor; the last 12 months for the Programme. */
  trend!: BreakdownRowDto[];
  /** Most received first. */
  villages!: BreakdownPage;
  fodder!: BreakdownPage;
  /** Worst first. */
  sheds!: BreakdownPage;
  vendors!: BreakdownPage;
}

export class SupervisorDashboardDto extends InsightsDto {
  needsAction!: NeedsActionDto;
  today!: StatusCountsDto;
}

export class ProgrammeDashboardDto extends InsightsDto {
  districts!: BreakdownPage;
  supervisors!: BreakdownPage;
  warnings!: FigureDeliveryPage;
}

/** The one part that belongs to the caller's role is present. */
export class DashboardDto {
  role!: Role;
  asOf!: string;
  today!: string;
  shed?: ShedDashboardDto;
  vendor?: VendorDashboardDto;
  supervisor?: SupervisorDashboardDto;
  programme?: ProgrammeDashboardDto;
}
