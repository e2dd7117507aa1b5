import { pathToFileURL } from 'node:url';
import type { Client, Config, Transaction } from '@libsql/client' with {
  'resolution-mode': 'import',
};
import { PrismaLibSql } from '@prisma/adapter-libsql';
import Libsql from 'libsql';
import type { PrismaClient } from '../generated/mysql/client';
import { PrismaClient as SqliteClient } from '../generated/sqlite/client';
import { type Engine, type MigrationSession, MIGRATIONS_TABLE } from './engine';
import { raw, sql, type Sql } from './sql';
import { SqliteThreads } from './sqlite-threads';

export const SQLITE_FILE = 'fodder.sqlite';

const PRAGMAS =
  'PRAGMA busy_timeout = 10000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;';
const READER_PRAGMAS = `${PRAGMAS} PRAGMA query_only = ON; PRAGMA cache_size = -32000;`;
const STATEMENTS_KEPT = 500;

/**
 * The stock client opens a connection per transaction, which loses the
 * PRAGMAs and leaks descriptors. The adapter lets one transaction run at a
 * time, so one connection is enough.
 */
class OneConnectionAdapter extends PrismaLibSql {
  override createClient(config: Config): Client {
    const client = super.createClient(config);
    void client.executeMultiple(`${PRAGMAS} PRAGMA foreign_keys = ON;`);
    client.transaction = async () => {
      await client.execute('BEGIN IMMEDIATE');
      return {
        execute: client.execute.bind(client),
        // executeMultiple rolls back what a failed COMMIT leaves open.
        commit: () => client.executeMultiple('COMMIT'),
        rollback: () => client.executeMultiple('ROLLBACK'),
      } as Transaction;
    };
    return client;
  }
}

interface Prepared {
  statement: Libsql.Statement;
  columns: string[];
}

function bindable(value: unknown): unknown {
  return value instanceof Date || typeof value === 'boolean'
    ? Number(value)
    : value;
}

export class SqliteEngine implements Engine {
  readonly name = 'sqlite';
  readonly insertOrIgnore = raw('INSERT OR IGNORE');
  readonly dividedBy = raw('/');
  readonly client: PrismaClient;
  /** Reads have their own connection, so that they never queue behind a write. */
  private readonly reader: Libsql.Database;
  private readonly threads: SqliteThreads;
  private readonly statements = new Map<string, Prepared>();

  constructor(private readonly file: string) {
    this.reader = new Libsql(file);
    this.reader.exec(READER_PRAGMAS);
    this.threads = new SqliteThreads(file, READER_PRAGMAS);
    const adapter = new OneConnectionAdapter(
      { url: pathToFileURL(file).href },
      { timestampFormat: 'unixepoch-ms' },
    );
    this.client = new SqliteClient({ adapter }) as unknown as PrismaClient;
  }

  rows(query: Sql): Promise<unknown[]> {
    const { statement, columns } = this.prepared(query.sql);
    const rows = statement.all(query.values.map(bindable)) as unknown[][];
    // The driver is slower at building objects than JavaScript is.
    return Promise.resolve(
      rows.map((values) => {
        const row: Record<string, unknown> = {};
        columns.forEach((name, index) => (row[name] = values[index]));
        return row;
      }),
    );
  }

  longRows(query: Sql): Promise<unknown[]> {
    return this.threads.rows(query.sql, query.values.map(bindable));
  }

  millisecondsBetween(from: Sql, to: Sql): Sql {
    return sql`(${to} - ${from})`;
  }

  usingIndex(name: string): Sql {
    return raw(`INDEXED BY ${name}`);
  }

  async migrating(
    work: (session: MigrationSession) => Promise<unknown>,
  ): Promise<void> {
    const connection = new Libsql(this.file);
    try {
      // With foreign keys on, rebuilding a table would cascade deletes.
      connection.exec(
        `${PRAGMAS} PRAGMA foreign_keys = OFF; BEGIN IMMEDIATE; ${MIGRATIONS_TABLE}`,
      );
      await work({
        appliedNames: () =>
          Promise.resolve(
            connection
              .prepare('SELECT name FROM Migration')
              .pluck()
              .all() as string[],
          ),
        apply: (name, script) => {
          connection.exec(script);
          connection.prepare('INSERT INTO Migration VALUES (?)').run(name);
          return Promise.resolve();
        },
      });
      connection.exec('COMMIT');
    } finally {
      if (connection.inTransaction) connection.exec('ROLLBACK');
      connection.close();
    }
  }

  async close(): Promise<void> {
    await this.threads.close();
    this.reader.close();
    await this.client.$disconnect();
  }

  private prepared(text: string): Prepared {
    let prepared = this.statements.get(text);
    if (!prepared) {
      if (this.statements.size >= STATEMENTS_KEPT) this.statements.clear();
      const statement = this.reader.prepare(text).raw();
      prepared = {
        statement,
        columns: statement.columns().map(({ name }) => name),
      };
      this.statements.set(text, prepared);
    }
    return prepared;
  }
}
