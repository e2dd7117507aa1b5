// Usage: write-openapi.js FILE. The app's API types are generated from it.
import { writeFileSync } from 'node:fs';
import { NestFactory } from '@nestjs/core';
import { AppModule } from './app.module';
import { describeApi } from './http/openapi';

async function writeOpenApi(file: string): Promise<void> {
  // A preview builds no provider, so no database is opened.
  const app = await NestFactory.create(AppModule.with({}), {
    preview: true,
    logger: ['error'],
  });
  writeFileSync(file, JSON.stringify(describeApi(app)));
}

void writeOpenApi(process.argv[2] ?? 'openapi.json');
