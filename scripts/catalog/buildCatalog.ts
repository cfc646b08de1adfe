// Usage: npm run build:catalog -- [--output FILE] [more.csv …]
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type CatalogRecord, serializeCatalog } from '@inkgrove/domain';

import { mergeCatalogRecords } from './mergeCatalogRecords';
import { readBaseRecords } from './readBaseRecords';
import { readBookList } from './readBookList';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BASE_LIST_PATH = path.join(PROJECT_DIRECTORY, 'data/books.csv');
const DEFAULT_OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/generated/catalog.inkdata');
const MAX_PRINTED_REJECTIONS = 10;

function readAdditionalRecords(filePath: string): CatalogRecord[] {
  const { rows, rejections } = readBookList(filePath);
  rejections.slice(0, MAX_PRINTED_REJECTIONS).forEach((rejection) => console.warn(rejection));
  if (rows.length === 0) {
    throw new Error(`${filePath}: no row is a valid book`);
  }
  console.log(`${filePath}: ${rows.length} rows read, ${rejections.length} skipped`);
  return rows.map(({ record }) => record);
}

async function buildCatalog(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string', default: DEFAULT_OUTPUT_PATH } },
    allowPositionals: true,
  });
  const records = await mergeCatalogRecords(
    readBaseRecords(BASE_LIST_PATH),
    positionals.flatMap(readAdditionalRecords),
  );
  // The rename is atomic, so a running bundler never reads a partial file.
  const temporaryPath = `${values.output}.${process.pid}.tmp`;
  mkdirSync(path.dirname(values.output), { recursive: true });
  writeFileSync(temporaryPath, serializeCatalog(records));
  renameSync(temporaryPath, values.output);
  console.log(`Wrote ${records.length} books to ${path.relative('.', values.output)}`);
}

buildCatalog().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
