import { PrismaMariaDb } from '@prisma/adapter-mariadb';
import {
  createConnection,
  createPool,
  type FieldInfo,
  type Pool,
} from 'mariadb';
import { PrismaClient } from '../generated/mysql/client';
import { type Engine, type MigrationSession, MIGRATIONS_TABLE } from './engine';
import { raw, sql, type Sql } from './sql';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const MIGRATION_LOCK = "CONCAT('migrate:', MD5(DATABASE()))";

type Rows = Record<string, unknown>[] & { meta: FieldInfo[] };

/** The driver takes its options from the address's query; the operator's own win. */
function driverUrl(
  databaseUrl: string,
  extra: Record<string, string> = {},
): string {
  const url = new URL(databaseUrl.replace(/^mysql:/, 'mariadb:'));
  const defaults = {
    connectionLimit: '10',
    acquireTimeout: '5000',
    prepareCacheLength: '200',
    logParam: 'false',
    collation: 'utf8mb4_bin',
    // MySQL 8.4 needs this without TLS, and it is safe on loopback alone.
    allowPublicKeyRetrieval: String(LOOPBACK_HOSTS.includes(url.hostname)),
    ...extra,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return url.href;
}

// The driver would read and write a DATETIME in the server's zone; ours are UTC.
function bindable(value: unknown): unknown {
  return value instanceof Date
    ? value.toISOString().slice(0, -1).replace('T', ' ')
    : value;
}

function withEpochInstants(rows: Rows): Rows {
  for (const column of rows.meta) {
    if (String(column.type) !== 'DATETIME') continue;
    const name = column.name();
    for (const row of rows) {
      const text = row[name] as string | null;
      if (text !== null) row[name] = Date.parse(`${text.replace(' ', 'T')}Z`);
    }
  }
  return rows;
}

function readerPool(url: string, size: number, waitMs = 5000): Pool {
  return createPool(
    driverUrl(url, {
      connectionLimit: String(size),
      acquireTimeout: String(waitMs),
      dateStrings: 'true',
      bigIntAsNumber: 'true',
      decimalAsNumber: 'true',
      noControlAfterUse: 'true',
    }),
  );
}

async function read(pool: Pool, query: Sql): Promise<unknown[]> {
  return withEpochInstants(
    await pool.execute<Rows>(query.sql, query.values.map(bindable)),
  );
}

export class MysqlEngine implements Engine {
  readonly name = 'mysql';
  // So that a read after a row lock sees what the lock's last holder wrote.
  readonly isolationLevel = 'ReadCommitted';
  readonly insertOrIgnore = raw('INSERT IGNORE');
  readonly dividedBy = raw('DIV');
  readonly lockClause = raw('FOR UPDATE');
  readonly client: PrismaClient;
  /** Reads have their own pool, so that they never queue behind waiting writes. */
  private readonly readers: Pool;
  private readonly longReaders: Pool;

  constructor(private readonly url: string) {
    this.client = new PrismaClient({
      adapter: new PrismaMariaDb(driverUrl(url)),
    });
    this.readers = readerPool(url, 10);
    this.longReaders = readerPool(url, 6, 30_000);
  }

  rows(query: Sql): Promise<unknown[]> {
    return read(this.readers, query);
  }

  longRows(query: Sql): Promise<unknown[]> {
    return read(this.longReaders, query);
  }

  millisecondsBetween(from: Sql, to: Sql): Sql {
    return sql`(TIMESTAMPDIFF(MICROSECOND, ${from}, ${to}) DIV 1000)`;
  }

  usingIndex(name: string): Sql {
    return raw(`FORCE INDEX (${name})`);
  }

  async migrating(
    work: (session: MigrationSession) => Promise<unknown>,
  ): Promise<void> {
    const connection = await createConnection(
      driverUrl(this.url, { multipleStatements: 'true' }),
    );
    try {
      // Held until the connection ends.
      await connection.query(
        `DO GET_LOCK(${MIGRATION_LOCK}, 86400); ${MIGRATIONS_TABLE}`,
      );
      await work({
        appliedNames: async () => {
          const rows = await connection.query<{ name: string }[]>(
            'SELECT name FROM Migration',
          );
          return rows.map((row) => row.name);
        },
        apply: async (name, script) => {
          await connection.query(script);
          await connection.query('INSERT INTO Migration VALUES (?)', [name]);
        },
      });
    } finally {
      await connection.end();
    }
  }

  async close(): Promise<void> {
    await Promise.all([
      this.readers.end(),
      this.longReaders.end(),
      this.client.$disconnect(),
    ]);
  }
}
