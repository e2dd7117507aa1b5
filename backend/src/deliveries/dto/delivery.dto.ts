import type {
  CancelReason,
  DeliveryStatus,
  ProofKind,
  Unit,
} from '#rules/enums';
import type { ProofWarning } from '#rules/warnings';
import { ContactDto, NamedDto } from '../../directory/dto/directory.dto';
import { FodderDto } from '../../directory/dto/fodder-type.dto';
import { EventDto } from '../../events/event.dto';
import { PageOf } from '../../http/page.dto';
import { PositionDto } from '../../tracking/dto/location.dto';

export class DeliveryShedDto extends NamedDto {
  lat!: number;
  lng!: number;
}

export class DeliveryDto {
  id!: string;
  requestId!: string;
  shedId!: string;
  vendorId!: string;
  vendorName!: string;
  vehicleId!: string | null;
  fodderTypeId!: string;
  scheduledDate!: string;
  quantity!: number;
  unit!: Unit;
  status!: DeliveryStatus;
  locked!: boolean;
  receivedQuantity!: number | null;
  acceptedQuantity!: number | null;
  fodderPhotoId!: string | null;
  billPhotoId!: string | null;
  deliveredAt!: string | null;
  cancelReason!: CancelReason | null;
  shed!: DeliveryShedDto;
  /** The villages' names, joined. */
  villages!: NamedDto;
  fodder!: FodderDto;
  /** For supervisors and admins. */
  warnings?: ProofWarning[];
  /** For the shed's own users, while the delivery is open. */
  code?: string;
}

export class DeliveryPage extends PageOf(DeliveryDto) {}

export class ProofPhotoDto {
  id!: string;
  kind!: ProofKind;
  lat!: number;
  lng!: number;
  takenAt!: string;
}

export class DeliveryVehicleDto {
  regNumber!: string;
  driverName!: string;
  driverPhone!: string;
}

export class DeliveryDetailDto extends DeliveryDto {
  attemptsLeft!: number;
  departedAt!: string | null;
  verifiedBy!: string | null;
  verifiedAt!: string | null;
  flagComment!: string | null;
  /** The note on the request. */
  note!: string;
  vehicle!: DeliveryVehicleDto | null;
  vendor!: ContactDto;
  supervisor!: ContactDto;
  keepers!: ContactDto[];
  photos!: ProofPhotoDto[];
  lastPosition!: PositionDto | null;
  events!: EventDto[];
}
