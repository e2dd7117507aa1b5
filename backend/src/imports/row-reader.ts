import type { Type } from '@nestjs/common';
import type {
  Dependant,
  ImportProblem,
  ImportRowError,
} from '#rules/directory';
import type { FieldProblems } from '#rules/errors';
import type { Transaction } from '../database/database';
import type { Edit } from '../directory/record-keeper';
import { ApiError } from '../http/api-error';
import { InputPipe } from '../http/input.pipe';
import { tidy } from './cells';
import type { Column, Reader } from './formats';
import { isBlank, missingColumn, type SheetRow, type Table } from './header';
import { Lookup } from './lookups';
import { CellError } from './problems';

type Values = Record<string, unknown>;

export interface RowEdit extends Edit<Values> {
  row: SheetRow;
}

/** What an import needs to know of the records that it writes. */
export interface Target {
  body: Type;
  changes: Type;
  stored: (tx: Transaction) => Promise<{ id: string; active: boolean }[]>;
}

const pipe = new InputPipe();

/** Turns one file's rows into edits, and gathers what is wrong with them. */
export class RowReader {
  readonly errors: ImportRowError[] = [];
  private readonly keyColumns: Column[];
  private readonly seen = new Map<string, { row: number; details: string }>();
  private readonly readers = new Map<Column, Reader | undefined>();
  private readonly missed = new Set<Column>();
  private stored = new Lookup();

  constructor(
    private readonly table: Table,
    private readonly columns: Column[],
    private readonly target: Target,
  ) {
    this.keyColumns = columns.filter(({ keyOf }) => keyOf);
  }

  async load(tx: Transaction): Promise<void> {
    for (const { column } of this.table.placed)
      this.readers.set(column, column.read ?? (await column.load?.(tx)));
    this.stored = Lookup.of(await this.target.stored(tx), (record) => [
      this.keyOf(record),
    ]);
  }

  /** Nothing for a row that is wrong, or that repeats an earlier one. */
  async editOf(row: SheetRow): Promise<RowEdit | undefined> {
    const values = this.valuesOf(row);
    if (!values) return undefined;
    const key = this.keyOf(values);
    const details = Object.fromEntries(
      Object.entries(values).filter(
        ([name]) => !this.keyColumns.some(({ field }) => field === name),
      ),
    );
    if (this.repeats(row, key, JSON.stringify(details))) return undefined;

    try {
      const id = this.stored.find(key);
      if (id)
        return {
          row,
          id,
          fields: await validated(details, this.target.changes),
        };
      const { active = true, ...body } = values;
      return {
        row,
        fields: {
          ...(await validated(body, this.target.body)),
          active: Boolean(active),
        },
      };
    } catch (error) {
      this.refuse(row, error);
      return undefined;
    }
  }

  /** Notes a refusal under the columns that it names. */
  refuse(
    row: SheetRow,
    error: unknown,
    field = this.keyColumns[0]?.field,
  ): void {
    if (error instanceof CellError) {
      this.note(
        row,
        field,
        error.problem,
        error.value ? { value: error.value } : {},
      );
    } else if (!(error instanceof ApiError)) {
      throw error;
    } else if (error.code === 'in_use') {
      this.note(row, field, 'in_use', {
        usedBy: error.details.usedBy as Dependant[],
      });
    } else {
      for (const [name, problem] of Object.entries(
        error.details.fields as FieldProblems,
      ))
        this.note(row, name, problem ?? 'invalid');
    }
  }

  private keyOf(record: object): string {
    return this.keyColumns
      .map(({ field, keyOf }) => keyOf?.((record as Values)[field] as string))
      .join('\n');
  }

  /** An empty cell gives no value, so it leaves a stored record's field alone. */
  private valuesOf(row: SheetRow): Values | undefined {
    const { placed } = this.table;
    const district = placed.find(({ column }) => column.field === 'district');
    const errorsBefore = this.errors.length;
    const values: Values = {};
    for (const { column, index } of placed) {
      const cell = row.cells[index];
      const read = this.readers.get(column);
      try {
        if (isBlank(cell)) {
          if (column.keyOf) throw new CellError('required');
        } else if (read) {
          values[column.field] = read(
            cell,
            district && row.cells[district.index],
          );
        }
      } catch (error) {
        this.refuse(row, error, column.field);
      }
    }
    return this.errors.length === errorsBefore ? values : undefined;
  }

  private repeats(row: SheetRow, key: string, details: string): boolean {
    const first = this.seen.get(key);
    if (!first) this.seen.set(key, { row: row.number, details });
    else if (first.details !== details)
      this.note(row, this.keyColumns[0]?.field, 'repeated_row', {
        firstRow: first.row,
      });
    return first !== undefined;
  }

  private note(
    row: SheetRow,
    field: string | undefined,
    problem: ImportProblem,
    more: Partial<ImportRowError> = {},
  ): void {
    const placed = this.table.placed.find(
      ({ column }) => column.field === field,
    );
    const column = this.columns.find((each) => each.field === field);
    if (!placed && column && problem === 'required') {
      // Said once, not for every row.
      if (!this.missed.has(column))
        this.errors.push(missingColumn(this.table.headerRow, column));
      this.missed.add(column);
      return;
    }
    const cell = placed && row.cells[placed.index];
    this.errors.push({
      row: row.number,
      column: placed?.heading ?? column?.headings[0] ?? null,
      problem,
      value: cell instanceof Date ? undefined : tidy(cell) || undefined,
      ...more,
    });
  }
}

/** By the pipe and the class that a form's body goes through. */
async function validated(values: Values, metatype: Type): Promise<Values> {
  return (await pipe.transform(values, { type: 'body', metatype })) as Values;
}
