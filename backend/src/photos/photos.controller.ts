import {
  Body,
  Controller,
  Get,
  Param,
  Post,
  Query,
  Res,
  UploadedFile,
} from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Response } from 'express';
import { ROLES } from '#rules/enums';
import { LIMITS } from '#rules/limits';
import { type Caller, CurrentCaller } from '../access/caller';
import { For, ForOwnAccount } from '../access/route-access';
import { TakesFile } from '../http/takes-file';
import { previewOf } from './images';
import { PhotoBody, PhotoQuery, StoredPhotoDto } from './dto/photo.dto';
import { PhotoStore } from './photo-store';
import { PhotosService } from './photos.service';

@Controller('photos')
export class PhotosController {
  constructor(
    private readonly photos: PhotosService,
    private readonly store: PhotoStore,
  ) {}

  @ForOwnAccount('Upload a proof photo or a screenshot: JPEG, PNG or WebP')
  @Post()
  @TakesFile(LIMITS.photoBytes, PhotoBody)
  upload(
    @CurrentCaller() caller: Caller,
    @Body() body: PhotoBody,
    @UploadedFile() file?: Express.Multer.File,
  ): Promise<StoredPhotoDto> {
    return this.photos.upload(caller, body, file?.buffer);
  }

  @For(ROLES, 'Download a photo')
  @Get(':id')
  @ApiProduces('image/jpeg')
  async download(
    @CurrentCaller() caller: Caller,
    @Param('id') id: string,
    @Query() { size }: PhotoQuery,
    @Res() response: Response,
  ): Promise<void> {
    const storageKey = await this.photos.storageKeyOf(caller, id);
    if (size === 'preview')
      response
        .type('jpeg')
        .send(await previewOf(await this.store.read(storageKey)));
    else this.store.send(storageKey, response);
  }
}
