import type { Type } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { LIMITS } from '#rules/limits';
import { NumberField, TextField } from './fields';

export class PageQuery {
  /** From 1 to 200. The default is 50. */
  @NumberField({
    optional: true,
    fromText: true,
    whole: true,
    min: 1,
    max: LIMITS.pageSize,
  })
  limit?: number;

  /** The `nextCursor` of the page before. */
  @TextField(1000, { optional: true })
  cursor?: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A base class that shows Swagger what a page holds. */
export function PageOf<Item>(item: Type<Item>): Type<Page<Item>> {
  class ItemPage {
    @ApiProperty({ type: [item] })
    items!: Item[];

    @ApiProperty({ type: String, nullable: true })
    nextCursor!: string | null;
  }
  return ItemPage;
}
