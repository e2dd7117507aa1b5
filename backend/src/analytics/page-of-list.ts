import { invalidInput } from '../http/api-error';
import type { Page, PageQuery } from '../http/page.dto';

/** For lists that are no longer than the directory, and can only be ordered once they are summed. */
export function pageOfList<Item>(
  items: Item[],
  { limit = 50, cursor = '' }: PageQuery,
): Page<Item> {
  if (!/^\d{0,9}$/.test(cursor)) throw invalidInput({ cursor: 'invalid' });
  const start = Number(cursor);
  const end = start + limit;
  return {
    items: items.slice(start, end),
    nextCursor: end < items.length ? String(end) : null,
  };
}
