import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { build, type BuildOptions, context, type Plugin } from 'esbuild';

import functionsPackage from '../../functions/package.json';
import { runScript } from '../lib/runScript';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/lib');
const CATALOG_PATH = path.join(ROOT_DIRECTORY, 'assets/generated/catalog.inkdata');

/** Every write restarts all workers of the Functions emulator, so unchanged output is skipped. */
function writeFileIfChanged(filePath: string, contents: Uint8Array): void {
  if (existsSync(filePath) && readFileSync(filePath).equals(contents)) {
    return;
  }
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, contents);
}

function copyCatalog(): void {
  if (!existsSync(CATALOG_PATH)) {
    throw new Error(`${CATALOG_PATH} does not exist; run \`npm run build:catalog\` first`);
  }
  writeFileIfChanged(path.join(OUTPUT_DIRECTORY, 'catalog.inkdata'), readFileSync(CATALOG_PATH));
}

const outputPlugin: Plugin = {
  name: 'write-changed-output',
  setup(pluginBuild) {
    pluginBuild.onEnd(({ outputFiles = [] }) => {
      for (const outputFile of outputFiles) {
        writeFileIfChanged(outputFile.path, outputFile.contents);
      }
      copyCatalog();
    });
  },
};

const buildOptions: BuildOptions = {
  absWorkingDir: ROOT_DIRECTORY,
  entryPoints: ['functions/src/index.ts'],
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Cloud Build installs these. domain/ and its libraries are inlined, as it cannot see them.
  external: Object.keys(functionsPackage.dependencies),
  write: false,
  logLevel: 'warning',
  plugins: [outputPlugin],
};

async function buildFunctions(): Promise<void> {
  const { values } = parseArgs({ options: { watch: { type: 'boolean', default: false } } });
  if (values.watch) {
    const buildContext = await context(buildOptions);
    await buildContext.watch();
  } else {
    await build(buildOptions);
  }
}

runScript(buildFunctions);
