import { LIMITS } from '#rules/limits';
import { IdField, TextField } from '../../http/fields';
import { PageOf } from '../../http/page.dto';
import { ChangesOf } from './changes-of';
import { NamedDto } from './directory.dto';

export class VillageBody {
  @TextField(LIMITS.nameLength)
  name!: string;

  @TextField(LIMITS.nameLength, { optional: true, nullable: true })
  nameGu?: string | null;

  @TextField(LIMITS.nameLength)
  district!: string;

  @IdField({ optional: true, nullable: true })
  supervisorId?: string | null;
}

export class VillageChanges extends ChangesOf(VillageBody) {}

export class VillageDto extends NamedDto {
  id!: string;
  district!: string;
  supervisorId!: string | null;
  supervisorName!: string | null;
  active!: boolean;
}

export class VillagePage extends PageOf(VillageDto) {}
