import type { Type } from '@nestjs/common';
import { IntersectionType, PartialType } from '@nestjs/swagger';
import { ActiveChange } from './directory.dto';

/** A PATCH body: any of the record's fields, and `active`. */
export function ChangesOf<Body extends object>(
  body: Type<Body>,
): Type<Partial<Body> & ActiveChange> {
  return IntersectionType(
    PartialType(body, { skipNullProperties: false }),
    ActiveChange,
  ) as Type<Partial<Body> & ActiveChange>;
}
