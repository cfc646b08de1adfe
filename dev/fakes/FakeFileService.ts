import { readFile } from 'node:fs/promises';

import type { FileService, ImageFile, PickedFile, TextFile } from '@/services/files/FileService';

export class FakeFileService implements FileService {
  sharedFiles: TextFile[] = [];
  readonly sharedImages: ImageFile[] = [];
  readonly sharedTexts: string[] = [];
  private fileToPick: PickedFile | null = null;

  /** Under Jest, an asset import is the file's path. */
  readAssetBytes(asset: number): Promise<Uint8Array> {
    return readFile(String(asset));
  }

  setFileToPick(name: string, text: string, sizeInBytes = Buffer.byteLength(text)): void {
    this.fileToPick = { name, sizeInBytes, readText: () => Promise.resolve(text) };
  }

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.fileToPick);
  }

  shareFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }

  shareImage(image: ImageFile): Promise<void> {
    this.sharedImages.push(image);
    return Promise.resolve();
  }

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }

  removeTemporaryFiles(): void {
    this.sharedFiles = [];
  }
}
