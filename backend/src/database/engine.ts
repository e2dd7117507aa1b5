import type { Prisma, PrismaClient } from '../generated/mysql/client';
import type { Sql } from './sql';

export type Transaction = Prisma.TransactionClient;

/** A connection that no other process migrates through at the same time. */
export interface MigrationSession {
  appliedNames(): Promise<string[]>;
  /** Runs the script and records its name. */
  apply(name: string, script: string): Promise<void>;
}

/** Everything in which SQLite and MySQL differ. */
export interface Engine {
  readonly name: 'sqlite' | 'mysql';
  readonly client: PrismaClient;
  readonly isolationLevel?: Prisma.TransactionIsolationLevel;
  readonly insertOrIgnore: Sql;
  /** The operator that divides whole numbers, dropping the remainder. */
  readonly dividedBy: Sql;
  /** Absent where a transaction already holds the whole database. */
  readonly lockClause?: Sql;
  /** Numbers for counts, sums and flags; epoch milliseconds for instants. */
  rows(query: Sql): Promise<unknown[]>;
  longRows(query: Sql): Promise<unknown[]>;
  millisecondsBetween(from: Sql, to: Sql): Sql;
  /** Follows a table's alias, where a planner's estimates would lead it through all of history. */
  usingIndex(name: string): Sql;
  migrating(
    work: (session: MigrationSession) => Promise<unknown>,
  ): Promise<void>;
  close(): Promise<void>;
}

export const MIGRATIONS_TABLE =
  'CREATE TABLE IF NOT EXISTS `Migration` (`name` VARCHAR(120) NOT NULL PRIMARY KEY)';
