import { setTimeout as sleep } from 'node:timers/promises';
import type { OnApplicationShutdown } from '@nestjs/common';
import type { Prisma, PrismaClient } from '../generated/mysql/client';
import type { Engine, Transaction } from './engine';
import { isWriteConflict } from './errors';
import { join, raw, sql, type Sql } from './sql';

export type { Transaction };

const TRANSACTION_TRIES = 12;

/** A column that only other rows have is null. */
async function insertRows(
  tx: Transaction,
  verb: Sql,
  table: Prisma.ModelName,
  rows: object[],
): Promise<number> {
  if (rows.length === 0) return 0;
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const values = (rows as Record<string, unknown>[]).map(
    (row) => sql`(${join(columns.map((column) => row[column] ?? null))})`,
  );
  return tx.$executeRaw`${verb} INTO ${raw(table)} (${raw(columns.join(', '))}) VALUES ${join(values)}`;
}

/**
 * Writes go through Prisma, inside `transaction`. Lists and figures go through
 * `rows`, which sees committed data only. Inside a transaction use its `tx`,
 * never `client`: on SQLite that would wait for the transaction itself.
 */
export class Database implements OnApplicationShutdown {
  readonly client: PrismaClient;

  constructor(readonly engine: Engine) {
    this.client = engine.client;
  }

  /** `work` runs again after a deadlock, so it must have no effect outside `tx`. */
  async transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const options = {
      isolationLevel: this.engine.isolationLevel,
      maxWait: 30_000,
      timeout: 120_000,
    };
    for (let tries = 1; ; tries++) {
      try {
        return await this.client.$transaction(work, options);
      } catch (error) {
        if (tries === TRANSACTION_TRIES || !isWriteConflict(error)) throw error;
        await sleep(Math.random() * 10 * tries);
      }
    }
  }

  /** Counts, sums and flags come as numbers, and instants as epoch milliseconds. */
  async rows<Row>(query: Sql): Promise<Row[]> {
    return (await this.engine.rows(query)) as Row[];
  }

  /** `rows`, for a scan that may be long: other calls are answered meanwhile. */
  async longRows<Row>(query: Sql): Promise<Row[]> {
    return (await this.engine.longRows(query)) as Row[];
  }

  async firstRow<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.rows<Row>(query))[0];
  }

  /** Holds the row until the transaction ends: lock, then read, check and write. */
  async lock(
    tx: Transaction,
    table: Prisma.ModelName,
    id: string,
  ): Promise<void> {
    const { lockClause } = this.engine;
    if (lockClause)
      await tx.$queryRaw`SELECT id FROM ${raw(table)} WHERE id = ${id} ${lockClause}`;
  }

  /** For many rows, which take Prisma's `createMany` longer to plan than to store. */
  async insert(
    tx: Transaction,
    table: Prisma.ModelName,
    rows: object[],
  ): Promise<void> {
    await insertRows(tx, raw('INSERT'), table, rows);
  }

  /** Inserts the rows whose keys are new, and says how many those were. */
  insertNew(
    tx: Transaction,
    table: Prisma.ModelName,
    rows: object[],
  ): Promise<number> {
    return insertRows(tx, this.engine.insertOrIgnore, table, rows);
  }

  onApplicationShutdown(): Promise<void> {
    return this.engine.close();
  }
}
