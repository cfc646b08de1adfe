import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

const EXTRA_DATA_DIRECTORY = path.resolve(__dirname, '../../data/extra');

export function getExtraDataPath(subdirectoryName: string, fileName: string): string {
  return path.join(EXTRA_DATA_DIRECTORY, subdirectoryName, fileName);
}

/**
 * Returns an operator's CSV files in `data/extra/<subdirectoryName>`, ordered by name. Unlike
 * command-line arguments, they also reach the builds that export and deployment start.
 */
export function listExtraDataFiles(subdirectoryName: string): string[] {
  const directory = path.join(EXTRA_DATA_DIRECTORY, subdirectoryName);
  return (existsSync(directory) ? readdirSync(directory) : [])
    .filter((fileName) => /\.csv(\.gz)?$/.test(fileName))
    .sort()
    .map((fileName) => path.join(directory, fileName));
}
