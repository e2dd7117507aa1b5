import type { Frequency, RequestStatus, Unit } from '#rules/enums';
import { NamedDto } from '../../directory/dto/directory.dto';
import { FodderDto } from '../../directory/dto/fodder-type.dto';
import { EventDto } from '../../events/event.dto';
import { PageOf } from '../../http/page.dto';

export class RequestShedDto extends NamedDto {
  cattleCount!: number;
}

export class RequestDto {
  id!: string;
  shedId!: string;
  fodderTypeId!: string;
  quantity!: number;
  unit!: Unit;
  frequency!: Frequency;
  customDays!: number[];
  startDate!: string;
  endDate!: string;
  note!: string;
  status!: RequestStatus;
  version!: number;
  rejectReason!: string | null;
  vendorId!: string | null;
  vendorName!: string | null;
  decidedBy!: string | null;
  decidedAt!: string | null;
  createdAt!: string;
  updatedAt!: string;
  shed!: RequestShedDto;
  /** The villages' names, joined. */
  villages!: NamedDto;
  fodder!: FodderDto;
}

export class RequestDetailDto extends RequestDto {
  events!: EventDto[];
}

export class RequestPage extends PageOf(RequestDto) {}
