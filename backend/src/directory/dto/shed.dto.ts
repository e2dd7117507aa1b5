import { LIMITS } from '#rules/limits';
import {
  IdField,
  IdListField,
  LatitudeField,
  LongitudeField,
  NumberField,
  TextField,
} from '../../http/fields';
import { PageOf } from '../../http/page.dto';
import { ChangesOf } from './changes-of';
import { ContactDto, DirectoryQuery, NamedDto } from './directory.dto';

export class ShedBody {
  @TextField(40)
  code!: string;

  @TextField(LIMITS.nameLength)
  name!: string;

  @TextField(LIMITS.nameLength, { optional: true, nullable: true })
  nameGu?: string | null;

  @IdListField(LIMITS.villagesPerShed)
  villageIds!: string[];

  @NumberField({ whole: true, min: 0, max: LIMITS.headOfCattle })
  cattleCount!: number;

  @NumberField({ whole: true, min: 0, max: LIMITS.headOfCattle })
  capacity!: number;

  @LatitudeField()
  lat!: number;

  @LongitudeField()
  lng!: number;

  @IdField()
  supervisorId!: string;
}

export class ShedChanges extends ChangesOf(ShedBody) {}

export class ShedQuery extends DirectoryQuery {
  @IdField({ optional: true })
  villageId?: string;
}

export class ShedVillageDto extends NamedDto {
  id!: string;
  district!: string;
}

export class ShedDto extends NamedDto {
  id!: string;
  code!: string;
  villageIds!: string[];
  villages!: ShedVillageDto[];
  cattleCount!: number;
  capacity!: number;
  lat!: number;
  lng!: number;
  supervisorId!: string;
  supervisor!: ContactDto;
  keepers!: ContactDto[];
  active!: boolean;
}

export class ShedPage extends PageOf(ShedDto) {}
