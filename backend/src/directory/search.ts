import { allOf, containsText, raw, sql, type Sql } from '../database/sql';
import type { DirectoryQuery } from './dto/directory.dto';

/** Every word of `q` must be in one of the columns: "rampur kheda" finds that village. */
export function matching(
  { q = '', active }: DirectoryQuery,
  table: string,
  columns: string[],
): Sql {
  return allOf(
    active !== undefined && sql`${raw(table)}.active = ${Number(active)}`,
    ...q.split(/\s+/).map((word) => word && containsText(columns, word)),
  );
}
