// Checks the output of `npm run export`.
import { readFileSync } from 'node:fs';

import { findBundleProblems, sourceMapSchema } from './findBundleProblems';
import { readExportedBundles } from './readExportedBundles';

for (const [platform, { bundlePath, bytecodeMegabytes }] of Object.entries(readExportedBundles())) {
  console.log(`${platform} bundle: ${bytecodeMegabytes.toFixed(2)} MB`);

  const sourceMap = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  for (const problem of findBundleProblems(sourceMap)) {
    console.error(`${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
