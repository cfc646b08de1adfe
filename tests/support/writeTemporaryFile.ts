import { mkdtempSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { testCleanup } from './cleanup';

/** Returns the path of a new file that is removed after the test. */
export function writeTemporaryFile(fileName: string, content: string | Uint8Array) {
  const directory = mkdtempSync(path.join(tmpdir(), 'inkgrove-test-'));
  testCleanup.addTask(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}
