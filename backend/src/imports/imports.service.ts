import { setImmediate as letOthersRun } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { type DirectoryKind, IMPORT_LIMITS } from '#rules/directory';
import type { Caller } from '../access/caller';
import { Changes } from '../changes/changes.service';
import { Database, type Transaction } from '../database/database';
import { inBatches, type Model } from '../directory/batches';
import {
  FodderTypeBody,
  FodderTypeChanges,
} from '../directory/dto/fodder-type.dto';
import { ShedBody, ShedChanges } from '../directory/dto/shed.dto';
import { UserBody, UserChanges } from '../directory/dto/user.dto';
import { VehicleBody, VehicleChanges } from '../directory/dto/vehicle.dto';
import { VillageBody, VillageChanges } from '../directory/dto/village.dto';
import { FodderTypesService } from '../directory/fodder-types.service';
import type { RecordKeeper } from '../directory/record-keeper';
import { ShedsService } from '../directory/sheds.service';
import { UsersService } from '../directory/users.service';
import { VehiclesService } from '../directory/vehicles.service';
import { VillagesService } from '../directory/villages.service';
import { ApiError } from '../http/api-error';
import type { ImportResultDto } from './dto/import.dto';
import { COLUMNS } from './formats';
import type { Table } from './header';
import { fileRefusal, refusalOf } from './problems';
import { readCsv } from './read-csv';
import { readXlsx } from './read-xlsx';
import { RowReader, type Target } from './row-reader';

type Counts = Omit<ImportResultDto, 'ignoredColumns'>;
type Keeper = Pick<RecordKeeper<Model, object>, 'save'>;

/** Thrown to undo a dry run, which does all that a real one does. */
class Rehearsal extends Error {
  constructor(readonly counts: Counts) {
    super('Dry run');
  }
}

const ZIP_MARK = 'PK\x03\x04';

async function tableOf(kind: DirectoryKind, file: Buffer): Promise<Table> {
  const read = file.toString('latin1', 0, 4) === ZIP_MARK ? readXlsx : readCsv;
  const table = await read(file, COLUMNS[kind]);
  if (table.rows.length === 0) throw fileRefusal('no_rows', table.headerRow);
  const tooFar = table.rows[IMPORT_LIMITS.rows];
  if (tooFar) throw fileRefusal('too_big', tooFar.number);
  return table;
}

@Injectable()
export class ImportsService {
  private readonly targets: Record<DirectoryKind, Target & { keeper: Keeper }>;

  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    fodderTypes: FodderTypesService,
    sheds: ShedsService,
    users: UsersService,
    vehicles: VehiclesService,
    villages: VillagesService,
  ) {
    this.targets = {
      villages: {
        keeper: villages,
        body: VillageBody,
        changes: VillageChanges,
        stored: (tx) => tx.village.findMany(),
      },
      sheds: {
        keeper: sheds,
        body: ShedBody,
        changes: ShedChanges,
        stored: (tx) => tx.shed.findMany(),
      },
      'fodder-types': {
        keeper: fodderTypes,
        body: FodderTypeBody,
        changes: FodderTypeChanges,
        stored: (tx) => tx.fodderType.findMany(),
      },
      vehicles: {
        keeper: vehicles,
        body: VehicleBody,
        changes: VehicleChanges,
        stored: (tx) => tx.vehicle.findMany(),
      },
      users: {
        keeper: users,
        body: UserBody,
        changes: UserChanges,
        stored: (tx) => tx.user.findMany(),
      },
    };
  }

  /** An xlsx, because a CSV saved from Excel may lose Gujarati and long numbers. */
  async template(kind: DirectoryKind): Promise<Buffer> {
    const { default: writeWorkbook } = await import('write-excel-file/node');
    const headings = COLUMNS[kind].map(({ headings: [value] }) => ({
      value,
      fontWeight: 'bold' as const,
    }));
    return writeWorkbook([headings], {
      columns: headings.map(() => ({ width: 20 })),
    }).toBuffer();
  }

  async import(
    caller: Caller,
    kind: DirectoryKind,
    file: Buffer,
    dryRun = false,
  ): Promise<ImportResultDto> {
    const table = await tableOf(kind, file);
    const apply = (tx: Transaction): Promise<Counts> =>
      this.apply(tx, kind, table);
    const counts = dryRun
      ? await this.rehearse(apply)
      : (JSON.parse(
          await this.changes.commit(caller, async (tx) =>
            JSON.stringify(await apply(tx)),
          ),
        ) as Counts);
    const { ignoredColumns } = table;
    return { ...counts, ...(ignoredColumns.length > 0 && { ignoredColumns }) };
  }

  private async rehearse(
    apply: (tx: Transaction) => Promise<Counts>,
  ): Promise<Counts> {
    try {
      return await this.db.transaction(async (tx) => {
        throw new Rehearsal(await apply(tx));
      });
    } catch (error) {
      if (error instanceof Rehearsal) return error.counts;
      throw error;
    }
  }

  private async apply(
    tx: Transaction,
    kind: DirectoryKind,
    table: Table,
  ): Promise<Counts> {
    // One import at a time: no unique key stops two from adding the same village.
    await this.db.lock(tx, 'Installation', '1');
    const target = this.targets[kind];
    const reader = new RowReader(table, COLUMNS[kind], target);
    await reader.load(tx);

    const counts = { created: 0, updated: 0, unchanged: 0 };
    for (const rows of inBatches(table.rows)) {
      const edits = [];
      for (const row of rows) {
        const edit = await reader.editOf(row);
        if (edit) edits.push(edit);
      }
      counts.unchanged += rows.length - edits.length;
      const answers = await target.keeper.save(tx, edits);
      edits.forEach(({ row }, index) => {
        const answer = answers[index];
        if (answer instanceof ApiError) reader.refuse(row, answer);
        else if (answer) counts[answer.outcome]++;
      });
      if (reader.errors.length >= IMPORT_LIMITS.errorsListed) break;
      await letOthersRun();
    }
    if (reader.errors.length > 0) throw refusalOf(reader.errors);
    return counts;
  }
}
