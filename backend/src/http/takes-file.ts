import { applyDecorators, type Type, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import {
  ApiBody,
  ApiConsumes,
  ApiExtraModels,
  getSchemaPath,
} from '@nestjs/swagger';
import { uploadRoom } from './upload-room';

const FORM_LIMITS = {
  files: 1,
  fields: 20,
  fieldSize: 1024,
  fieldNameSize: 64,
  fieldNestingDepth: 0,
};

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
        limits: { ...FORM_LIMITS, fileSize: maxBytes },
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
