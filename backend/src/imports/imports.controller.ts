import {
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
  StreamableFile,
  UploadedFile,
} from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import {
  DIRECTORY_KINDS,
  type DirectoryKind,
  directoryKindOf,
  IMPORT_LIMITS,
} from '#rules/directory';
import { type Caller, CurrentCaller } from '../access/caller';
import { For } from '../access/route-access';
import { found, invalidInput } from '../http/api-error';
import { TakesFile } from '../http/takes-file';
import { ImportQuery, ImportResultDto } from './dto/import.dto';
import { ImportsService } from './imports.service';

const KindParam = ApiParam({ name: 'kind', enum: DIRECTORY_KINDS });

const kindOf = (name: string): DirectoryKind => found(directoryKindOf(name));

@Controller('admin/imports')
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @For(['admin'], 'Download an empty sheet with the headings of an import')
  @Get(':kind/template.xlsx')
  @KindParam
  async template(@Param('kind') kind: string): Promise<StreamableFile> {
    return new StreamableFile(await this.imports.template(kindOf(kind)), {
      type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      disposition: `attachment; filename="${kind}.xlsx"`,
    });
  }

  @For(['admin'], 'Import a CSV or xlsx file: all of its rows, or none')
  @Post(':kind')
  @HttpCode(200)
  @KindParam
  @TakesFile(IMPORT_LIMITS.megabytes * 2 ** 20)
  import(
    @CurrentCaller() caller: Caller,
    @Param('kind') kind: string,
    @Query() { dryRun }: ImportQuery,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<ImportResultDto> {
    if (!file) throw invalidInput({ file: 'required' });
    return this.imports.import(caller, kindOf(kind), file.buffer, dryRun);
  }
}
