// Reads and writes of many records at once, in a number of statements that does not grow with them.
import type { Database, Transaction } from '../database/database';
import { join, raw, sql } from '../database/sql';
import type {
  FodderType,
  Shed,
  User,
  Vehicle,
  Village,
  VillageSet,
} from '../generated/mysql/client';

export interface Records {
  FodderType: FodderType;
  Shed: Shed;
  User: User;
  Vehicle: Vehicle;
  Village: Village;
  VillageSet: VillageSet;
}
export type Model = keyof Records;

export interface RowChange<Kept> {
  id: string;
  data: Partial<Kept>;
}

interface Table<Kept> {
  findMany(query: { where: { id: { in: string[] } } }): Promise<Kept[]>;
}

/** Keeps a statement under both engines' limits on bound values. */
const BATCH_SIZE = 400;
/** Each row tries a statement's cases one by one. */
const CASES_PER_UPDATE = 50;

export function* inBatches<Item>(
  items: Item[],
  size = BATCH_SIZE,
): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size)
    yield items.slice(start, start + size);
}

function tableOf<Name extends Model>(
  tx: Transaction,
  model: Name,
): Table<Records[Name]> {
  const name = model.charAt(0).toLowerCase() + model.slice(1);
  return tx[name as Uncapitalize<Model>] as unknown as Table<Records[Name]>;
}

/** The records by id. They stay locked until the transaction ends. */
export async function lockedRecords<Name extends Model>(
  { engine: { lockClause } }: Database,
  tx: Transaction,
  model: Name,
  wanted: (string | null | undefined)[],
): Promise<Map<string, Records[Name]>> {
  const records = new Map<string, Records[Name]>();
  const distinct = [...new Set(wanted)].filter((id) => typeof id === 'string');
  for (const ids of inBatches(distinct)) {
    if (lockClause)
      await tx.$queryRaw`SELECT id FROM ${raw(model)} WHERE id IN (${join(ids)}) ${lockClause}`;
    const where = { id: { in: ids } };
    for (const record of await tableOf(tx, model).findMany({ where }))
      records.set(record.id, record);
  }
  return records;
}

/** Those of `ids` that `find` meets in `column`. With no ids it asks nothing. */
export async function idsFound<Column extends string>(
  ids: string[],
  column: Column,
  find: (among: { in: string[] }) => Promise<Record<Column, string | null>[]>,
): Promise<Set<string | null>> {
  const rows = ids.length > 0 ? await find({ in: ids }) : [];
  return new Set(rows.map((row) => row[column]));
}

export async function updateRows<Name extends Model>(
  tx: Transaction,
  model: Name,
  changes: RowChange<Records[Name]>[],
): Promise<void> {
  for (const batch of inBatches(changes, CASES_PER_UPDATE)) {
    const columns = new Set(batch.flatMap(({ data }) => Object.keys(data)));
    const assignments = [...columns].map((column) => {
      const cases = batch.flatMap(({ id, data }) => {
        const value = (data as Record<string, unknown>)[column];
        return value === undefined ? [] : [sql`WHEN ${id} THEN ${value}`];
      });
      return sql`${raw(column)} = CASE id ${join(cases, ' ')} ELSE ${raw(column)} END`;
    });
    await tx.$executeRaw`UPDATE ${raw(model)} SET ${join(assignments)} WHERE id IN (${join(batch.map(({ id }) => id))})`;
  }
}
