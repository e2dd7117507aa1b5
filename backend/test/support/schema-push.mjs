// Usage: schema-push.mjs SQLITE_FILE. Pushes the Prisma schema to it, and prints how many steps that took.
import { readFileSync } from 'node:fs';
import { PrismaLibSql } from '@prisma/adapter-libsql';
import { bindMigrationAwareSqlAdapterFactory } from '@prisma/driver-adapter-utils';
import * as bindings from '@prisma/schema-engine-wasm/schema_engine_bg';

const wasm = readFileSync(
  new URL(
    'schema_engine_bg.wasm',
    import.meta.resolve('@prisma/schema-engine-wasm'),
  ),
);
const { instance } = await WebAssembly.instantiate(wasm, {
  './schema_engine_bg.js': bindings,
});
bindings.__wbg_set_wasm(instance.exports);
instance.exports.__wbindgen_start();

const content = readFileSync('.cache/prisma/sqlite.prisma', 'utf8');
const adapter = bindMigrationAwareSqlAdapterFactory(
  new PrismaLibSql({ url: `file:${process.argv[2]}` }),
);
const engine = await bindings.SchemaEngine.new(
  { datamodels: [['schema.prisma', content]] },
  () => undefined,
  adapter,
);
const { executedSteps } = await engine.schemaPush({
  force: true,
  schema: { files: [{ path: 'schema.prisma', content }] },
  filters: { externalTables: ['Migration'], externalEnums: [] },
});
console.log(executedSteps);
