import { FlagField, TextField } from '../../http/fields';
import { PageQuery } from '../../http/page.dto';
import { LIMITS } from '#rules/limits';

export class DirectoryQuery extends PageQuery {
  /** Part of a name, code or number. */
  @TextField(LIMITS.nameLength, { optional: true })
  q?: string;

  /** Only the active records, or only the deactivated ones. */
  @FlagField({ optional: true, fromText: true })
  active?: boolean;
}

export class ActiveChange {
  @FlagField({ optional: true })
  active?: boolean;
}

export class NamedDto {
  name!: string;
  nameGu!: string | null;
}

export class ContactDto {
  name!: string;
  phone!: string;
}
