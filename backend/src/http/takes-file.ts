import { applyDecorators, type Type, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import {
  ApiBody,
  ApiConsumes,
  ApiExtraModels,
  getSchemaPath,
} from '@nestjs/swagger';
import { uploadRoom } from './upload-room';

/** A multipart route with one `file`, held in memory, beside the given text fields. */
export function TakesFile(
  maxBytes: number,
  ...fields: Type[]
): MethodDecorator {
  const file = {
    type: 'object',
    required: ['file'],
    properties: { file: { type: 'string', format: 'binary' } },
  };
  return applyDecorators(
    UseInterceptors(
      uploadRoom(maxBytes),
      FileInterceptor('file', {
        limits: { fileSize: maxBytes, files: 1, fields: 20, fieldSize: 1024 },
      }),
    ),
    ApiConsumes('multipart/form-data'),
    ApiExtraModels(...fields),
    ApiBody({
      schema: {
        allOf: [
          file,
          ...fields.map((model) => ({ $ref: getSchemaPath(model) })),
        ],
      },
    }),
  );
}
