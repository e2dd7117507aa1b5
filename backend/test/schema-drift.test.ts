import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { raw } from '../src/database/sql';
import { SQLITE_FILE } from '../src/database/sqlite.engine';
import { MYSQL_URL } from './support/storage';
import { TestServer } from './support/test-server';

let server;
beforeAll(async () => (server = await TestServer.start()));
afterAll(() => server.stop());

const MYSQL_TYPES = {
  String: 'varchar(191)',
  Int: 'int',
  BigInt: 'bigint',
  Float: 'double',
  Boolean: 'tinyint',
  DateTime: 'datetime(3)',
};

/** One line for each column, key and foreign key of the Prisma schema. */
function describeSchema() {
  const schema = readFileSync('.cache/prisma/mysql.prisma', 'utf8').replace(
    /\/\/.*/g,
    '',
  );
  const blocks = (kind) => [
    ...schema.matchAll(new RegExp(`${kind} (\\w+) \\{([^}]*)\\}`, 'g')),
  ];
  const enums = blocks('enum').map(([, name, values]) => [
    name,
    `enum('${values.trim().split(/\s+/).join("','")}')`,
  ]);
  const types = { ...MYSQL_TYPES, ...Object.fromEntries(enums) };
  const list = (columns) => columns.replaceAll(' ', '');

  return blocks('model').flatMap(([, table, body]) => [
    ...[...body.matchAll(/@@(id|unique|index)\(\[(.*?)\]/g)].map(
      ([, kind, columns]) => `${table} ${kind} ${list(columns)}`,
    ),
    ...[...body.matchAll(/^ +(\w+) .*[^@]@(id|unique)\b/gm)].map(
      ([, column, kind]) => `${table} ${kind} ${column}`,
    ),
    ...[...body.matchAll(/^ +\w+ +(\w+).*fields: \[(.*?)\]/gm)].map(
      ([, parent, columns]) => `${table} ${list(columns)} -> ${parent}`,
    ),
    ...[...body.matchAll(/^ +(\w+) +(\w+)(\??)(.*)/gm)]
      .filter(([, , type]) => types[type])
      .map(
        ([, column, type, optional, rest]) =>
          `${table}.${column} ${/@db\.(\S+)/.exec(rest)?.[1].toLowerCase() ?? types[type]}${optional}`,
      ),
  ]);
}

async function describeMysql() {
  const ours = "TABLE_SCHEMA = DATABASE() AND TABLE_NAME <> 'Migration'";
  const queries = [
    `SELECT CONCAT(TABLE_NAME, '.', COLUMN_NAME, ' ', IF(DATA_TYPE LIKE '%int', DATA_TYPE, COLUMN_TYPE), IF(IS_NULLABLE = 'YES', '?', ''),
       IF(COLLATION_NAME <> 'utf8mb4_bin', COLLATION_NAME, '')) AS line
     FROM information_schema.COLUMNS WHERE ${ours}`,
    `SELECT CONCAT(TABLE_NAME, IF(INDEX_NAME = 'PRIMARY', ' id ', IF(NON_UNIQUE, ' index ', ' unique ')), GROUP_CONCAT(COLUMN_NAME ORDER BY SEQ_IN_INDEX)) AS line
     FROM information_schema.STATISTICS WHERE ${ours} GROUP BY TABLE_NAME, INDEX_NAME, NON_UNIQUE`,
    `SELECT CONCAT(TABLE_NAME, ' ', GROUP_CONCAT(COLUMN_NAME ORDER BY ORDINAL_POSITION), ' -> ', REFERENCED_TABLE_NAME) AS line
     FROM information_schema.KEY_COLUMN_USAGE WHERE ${ours} AND REFERENCED_TABLE_NAME IS NOT NULL GROUP BY TABLE_NAME, CONSTRAINT_NAME, REFERENCED_TABLE_NAME`,
  ];
  const rows = await Promise.all(
    queries.map((query) => server.db.rows(raw(query))),
  );
  return rows.flat().map(({ line }) => String(line));
}

test('the migrations build what the Prisma schema describes', async () => {
  if (MYSQL_URL) {
    // Prisma's wasm schema engine does not speak MySQL.
    expect((await describeMysql()).sort()).toEqual(describeSchema().sort());
  } else {
    const file = join(server.storage.settings.DATA_DIR, SQLITE_FILE);
    const steps = execFileSync(
      process.execPath,
      [join(__dirname, 'support/schema-push.mjs'), file],
      { encoding: 'utf8', env: { FORCE_COLOR: '0' } },
    );
    expect(steps.trim()).toBe('0');
  }
});
