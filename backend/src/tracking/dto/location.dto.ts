import { Type } from 'class-transformer';
import { ValidateNested } from 'class-validator';
import { LIMITS } from '#rules/limits';
import {
  FlagField,
  InstantField,
  LatitudeField,
  ListField,
  LongitudeField,
  NumberField,
} from '../../http/fields';
import { PageOf } from '../../http/page.dto';

export class PointBody {
  @LatitudeField()
  lat!: number;

  @LongitudeField()
  lng!: number;

  /** In metres. */
  @NumberField({ min: 0 })
  accuracy!: number;

  @InstantField()
  recordedAt!: Date;

  /** The phone says that the position came from a mock provider. */
  @FlagField({ optional: true })
  mocked?: boolean;
}

export class PointsBody {
  @ListField(LIMITS.pointsPerBatch)
  @ValidateNested({ each: true, message: 'invalid' })
  @Type(() => PointBody)
  points!: PointBody[];
}

export class PointsKeptDto {
  /** How many were recorded during the trip. The rest are dropped. */
  kept!: number;
}

export class PositionDto {
  lat!: number;
  lng!: number;
  accuracy!: number;
  recordedAt!: string;
}

export class LocationPointDto extends PositionDto {
  id!: string;
  deliveryId!: string;
  vendorId!: string;
}

export class TrailPage extends PageOf(LocationPointDto) {}
