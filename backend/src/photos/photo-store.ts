import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Injectable } from '@nestjs/common';
import type { Response } from 'express';
import { Settings } from '../config/settings';

export const PHOTOS_FOLDER = 'photos';

export async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and has no need to.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** A file is whole on disk before any record names it, and never changes. */
@Injectable()
export class PhotoStore {
  private readonly root: string;

  constructor(settings: Settings) {
    this.root = join(settings.dataDir, PHOTOS_FOLDER);
  }

  async write(storageKey: string, image: Buffer): Promise<void> {
    const file = join(this.root, storageKey);
    const firstNewFolder = await mkdir(dirname(file), { recursive: true });
    await writeFile(file, image, { flush: true });
    await syncFolder(dirname(file));
    if (firstNewFolder)
      await Promise.all([this.root, dirname(this.root)].map(syncFolder));
  }

  read(storageKey: string): Promise<Buffer> {
    return readFile(join(this.root, storageKey));
  }

  send(storageKey: string, response: Response): void {
    response.sendFile(storageKey, { root: this.root, cacheControl: false });
  }

  remove(storageKey: string): Promise<void> {
    return rm(join(this.root, storageKey), { force: true });
  }
}
