import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');
const METADATA_PATH = path.join(EXPORT_DIRECTORY, 'metadata.json');

interface ExportedBundle {
  bundlePath: string;
  bytecodeMegabytes: number;
  /** The bundled data, fonts and images. */
  assetMegabytes: number;
}

function sumMegabytes(exportPaths: string[]): number {
  return exportPaths.reduce(
    (sum, exportPath) => sum + statSync(path.join(EXPORT_DIRECTORY, exportPath)).size / 1e6,
    0,
  );
}

const platformSchema = z
  .object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) })
  .transform(({ bundle, assets }): ExportedBundle => ({
    bundlePath: path.join(EXPORT_DIRECTORY, bundle),
    bytecodeMegabytes: sumMegabytes([bundle]),
    assetMegabytes: sumMegabytes(assets.map((asset) => asset.path)),
  }));
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});

export function readExportedBundles(): Record<'ios' | 'android', ExportedBundle> {
  if (!existsSync(METADATA_PATH)) {
    throw new Error(`${METADATA_PATH} does not exist; run \`npm run export\` first`);
  }
  return metadataSchema.parse(JSON.parse(readFileSync(METADATA_PATH, 'utf8'))).fileMetadata;
}
