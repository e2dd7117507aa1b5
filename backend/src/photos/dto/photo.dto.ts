import { PHOTO_KINDS, type PhotoKind } from '#rules/enums';
import {
  ChoiceField,
  FlagField,
  IdField,
  InstantField,
  LatitudeField,
  LongitudeField,
} from '../../http/fields';

/** A proof photo needs the delivery, the position and the time; a screenshot only its kind. */
export class PhotoBody {
  @ChoiceField(PHOTO_KINDS)
  kind!: PhotoKind;

  @IdField({ optional: true })
  deliveryId?: string;

  @LatitudeField({ optional: true, fromText: true })
  lat?: number;

  @LongitudeField({ optional: true, fromText: true })
  lng?: number;

  @InstantField({ optional: true })
  takenAt?: Date;

  /** The phone says that the position came from a mock provider. */
  @FlagField({ optional: true, fromText: true })
  mocked?: boolean;
}

export class PhotoQuery {
  /** A preview is 480 pixels across at most. The default is `full`. */
  @ChoiceField(['full', 'preview'], { optional: true })
  size?: 'full' | 'preview';
}

export class StoredPhotoDto {
  id!: string;
  storageKey!: string;
}
