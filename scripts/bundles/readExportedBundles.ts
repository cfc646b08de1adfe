import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');
const METADATA_PATH = path.join(EXPORT_DIRECTORY, 'metadata.json');

interface ExportedBundle {
  bundlePath: string;
  megabytes: number;
}

const platformSchema = z.object({ bundle: z.string() }).transform(({ bundle }): ExportedBundle => {
  const bundlePath = path.join(EXPORT_DIRECTORY, bundle);
  return { bundlePath, megabytes: statSync(bundlePath).size / 1e6 };
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});

export function readExportedBundles(): Record<'ios' | 'android', ExportedBundle> {
  if (!existsSync(METADATA_PATH)) {
    throw new Error(`${METADATA_PATH} does not exist; run \`npm run export\` first`);
  }
  return metadataSchema.parse(JSON.parse(readFileSync(METADATA_PATH, 'utf8'))).fileMetadata;
}
