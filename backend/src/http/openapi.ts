import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';

export function describeApi(app: INestApplication): OpenAPIObject {
  const header = new DocumentBuilder()
    .setTitle('Fodder Distribution API')
    .setDescription(
      'Errors are `{ code, message }`, with `fields` for bad input. Every signed-in POST takes an `Idempotency-Key` header.',
    )
    .addBearerAuth()
    .build();
  return SwaggerModule.createDocument(app, header);
}
