import { FlagField, TextField } from '../../http/fields';
import { PageQuery } from '../../http/page.dto';
import { LIMITS } from '#rules/limits';

export class DirectoryQuery extends PageQuery {
  /** Part of a name, code or number. */
  @TextField(LIMITS.nameLength, { optional: true })
  q?: string;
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
