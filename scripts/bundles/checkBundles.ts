// Checks the output of `npm run export`.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { findBundleProblems, sourceMapSchema } from './findBundleProblems';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const megabytes = statSync(path.join(EXPORT_DIRECTORY, bundle)).size / 1e6;
  console.log(`${platform} bundle: ${megabytes.toFixed(2)} MB`);

  for (const problem of findBundleProblems(
    sourceMapSchema.parse(readExportedJson(`${bundle}.map`)),
  )) {
    console.error(`${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
