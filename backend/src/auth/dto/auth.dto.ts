import { type Language, LANGUAGES } from '#rules/enums';
import { UserDto } from '../../directory/dto/user.dto';
import {
  ChoiceField,
  CodeField,
  PhoneField,
  TextField,
} from '../../http/fields';

export class RequestCodeBody {
  @PhoneField()
  phone!: string;
}

export class SignInBody extends RequestCodeBody {
  @CodeField()
  code!: string;
}

export class ProfileChanges {
  @ChoiceField(LANGUAGES, { optional: true })
  language?: Language;

  @TextField(1000, { optional: true, nullable: true })
  pushToken?: string | null;
}

export class CodeSentDto {
  expiresAt!: string;
}

export class ProfileDto extends UserDto {
  pushToken!: string | null;
}

export class SessionDto {
  token!: string;
  user!: ProfileDto;
}
