import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PhotoFiles } from '@/lib/services/types';

import { createTemporaryDirectory } from './cleanup';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** Real files in a temporary directory. Any source URI imports as a distinct, valid image. */
export class TestPhotoFiles implements PhotoFiles {
  private readonly directory = createTemporaryDirectory();

  importPhoto(userId: string, photoId: string, sourceUri: string): Promise<void> {
    return this.write(userId, photoId, Buffer.concat([ONE_PIXEL_PNG, Buffer.from(sourceUri)]));
  }

  async write(userId: string, photoId: string, content: Uint8Array): Promise<void> {
    mkdirSync(path.join(this.directory, userId), { recursive: true });
    writeFileSync(this.getPath(userId, photoId), content);
  }

  async findUri(userId: string, photoId: string): Promise<string | null> {
    return this.findContent(userId, photoId) && `file://${this.getPath(userId, photoId)}`;
  }

  async findBlob(userId: string, photoId: string): Promise<Blob | null> {
    const content = this.findContent(userId, photoId);
    return content && new Blob([new Uint8Array(content)]);
  }

  async remove(userId: string, photoId: string): Promise<void> {
    rmSync(this.getPath(userId, photoId), { force: true });
  }

  async removeAll(userId: string): Promise<void> {
    rmSync(path.join(this.directory, userId), { recursive: true, force: true });
  }

  findContent(userId: string, photoId: string): Buffer | null {
    const filePath = this.getPath(userId, photoId);
    return existsSync(filePath) ? readFileSync(filePath) : null;
  }

  private getPath(userId: string, photoId: string): string {
    return path.join(this.directory, userId, `${photoId}.jpg`);
  }
}
