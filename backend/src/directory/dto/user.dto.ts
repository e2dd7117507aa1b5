import { type Language, type Role, ROLES } from '#rules/enums';
import { LIMITS } from '#rules/limits';
import {
  ChoiceField,
  FlagField,
  IdField,
  PhoneField,
  TextField,
} from '../../http/fields';
import { PageOf } from '../../http/page.dto';
import { ChangesOf } from './changes-of';
import { ContactDto, DirectoryQuery } from './directory.dto';

export class UserBody {
  @PhoneField()
  phone!: string;

  @TextField(LIMITS.nameLength)
  name!: string;

  @ChoiceField(ROLES)
  role!: Role;

  /** Required for a cow shed user, and for nobody else. */
  @IdField({ optional: true, nullable: true })
  shedId?: string | null;

  /** Only an admin can be read-only. */
  @FlagField({ optional: true })
  readOnly?: boolean;
}

export class UserChanges extends ChangesOf(UserBody) {}

export class UserQuery extends DirectoryQuery {
  @ChoiceField(ROLES, { optional: true })
  role?: Role;
}

export class UserDto {
  id!: string;
  phone!: string;
  name!: string;
  role!: Role;
  language!: Language;
  shedId!: string | null;
  shedName!: string | null;
  shedNameGu!: string | null;
  /** The shed's villages, or those assigned to a supervisor. */
  villageIds!: string[];
  readOnly!: boolean;
  active!: boolean;
}

export class UserPage extends PageOf(UserDto) {}

export class VendorDto extends ContactDto {
  id!: string;
}

export class VendorPage extends PageOf(VendorDto) {}
