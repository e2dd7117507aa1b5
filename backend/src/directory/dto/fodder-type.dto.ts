import {
  FODDER_CATEGORIES,
  type FodderCategory,
  type Unit,
  UNITS,
} from '#rules/enums';
import { LIMITS } from '#rules/limits';
import { ChoiceField, TextField } from '../../http/fields';
import { PageOf } from '../../http/page.dto';
import { ChangesOf } from './changes-of';
import { NamedDto } from './directory.dto';

export class FodderTypeBody {
  @TextField(LIMITS.nameLength)
  nameEn!: string;

  @TextField(LIMITS.nameLength)
  nameGu!: string;

  @ChoiceField(FODDER_CATEGORIES)
  category!: FodderCategory;

  @ChoiceField(UNITS)
  defaultUnit!: Unit;
}

export class FodderTypeChanges extends ChangesOf(FodderTypeBody) {}

export class FodderTypeDto extends FodderTypeBody {
  id!: string;
  active!: boolean;
}

export class FodderTypePage extends PageOf(FodderTypeDto) {}

/** A fodder type as requests and deliveries show it. */
export class FodderDto extends NamedDto {
  category!: FodderCategory;
}
