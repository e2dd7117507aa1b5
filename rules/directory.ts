import type { FieldProblem } from './errors';

export const DIRECTORY_KINDS = [
  'villages',
  'sheds',
  'fodder-types',
  'vehicles',
  'users',
] as const;
export type DirectoryKind = (typeof DIRECTORY_KINDS)[number];

export function directoryKindOf(name: string): DirectoryKind | undefined {
  return DIRECTORY_KINDS.find((kind) => kind === name);
}

/** What may still need a record, as `usedBy` of an `in_use` refusal names it. */
export type Dependant = 'requests' | 'deliveries' | 'sheds' | 'programme';

export const IMPORT_LIMITS = {
  rows: 50_000,
  megabytes: 10,
  errorsListed: 200,
} as const;

/** What only a sheet can get wrong. */
export type SheetProblem =
  | 'unreadable'
  | 'not_utf8'
  | 'too_big'
  | 'open_quote'
  | 'no_header'
  | 'no_rows'
  | 'many_sheets'
  | 'missing_column'
  | 'repeated_column'
  | 'extra_cells'
  | 'repeated_row'
  | 'lost_digits'
  | 'lost_letters'
  | 'became_date'
  | 'unclear_number'
  | 'unknown_choice'
  | 'no_match'
  | 'many_matches'
  | 'in_use';

export type ImportProblem = SheetProblem | FieldProblem;

export interface ImportRowError {
  /** As a spreadsheet numbers it. */
  row: number;
  /** The heading as the sheet spells it; null if no one column is at fault. */
  column: string | null;
  problem: ImportProblem;
  /** What the cell holds, or the part of it that is wrong. */
  value?: string;
  /** For `repeated_row`. */
  firstRow?: number;
  /** For `in_use`. */
  usedBy?: Dependant[];
}
