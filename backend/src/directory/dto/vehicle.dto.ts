import { PartialType, PickType } from '@nestjs/swagger';
import { LIMITS } from '#rules/limits';
import { IdField, NumberField, PhoneField, TextField } from '../../http/fields';
import { PageOf } from '../../http/page.dto';
import { ChangesOf } from './changes-of';

export class VehicleBody {
  @IdField()
  vendorId!: string;

  @TextField(40)
  regNumber!: string;

  @TextField(LIMITS.nameLength)
  type!: string;

  @NumberField({ min: 1, max: LIMITS.vehicleKg })
  capacityKg!: number;

  @TextField(LIMITS.nameLength)
  driverName!: string;

  @PhoneField()
  driverPhone!: string;
}

export class VehicleChanges extends ChangesOf(VehicleBody) {}

export class DriverChanges extends PartialType(
  PickType(VehicleBody, ['driverName', 'driverPhone']),
  { skipNullProperties: false },
) {}

export class VehicleDto extends VehicleBody {
  id!: string;
  vendorName!: string;
  /** The last day for which it was the vendor's choice. */
  activeDate!: string | null;
  active!: boolean;
}

export class VehiclePage extends PageOf(VehicleDto) {}
