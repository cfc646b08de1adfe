import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Writes through a rename, so that a running bundler never reads a partial file. */
export function writeFileAtomically(filePath: string, content: string | Uint8Array): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
