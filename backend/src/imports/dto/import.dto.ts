import { FlagField } from '../../http/fields';

export class ImportQuery {
  /** Checks and counts, and saves nothing. */
  @FlagField({ optional: true, fromText: true })
  dryRun?: boolean;
}

export class ImportResultDto {
  created!: number;
  updated!: number;
  unchanged!: number;
  /** Headings that were not understood, if there were any. */
  ignoredColumns?: string[];
}
