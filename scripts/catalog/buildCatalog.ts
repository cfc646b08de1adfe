// Usage: npm run build:catalog -- [--output FILE] [more.csv …]
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type CatalogRecord, serializeCatalog } from '@inkgrove/domain';

import { listExtraDataFiles } from '../lib/listExtraDataFiles';
import { reportSkippedRows } from '../lib/reportSkippedRows';
import { runScript } from '../lib/runScript';
import { writeFileAtomically } from '../lib/writeFileAtomically';
import { mergeCatalogRecords } from './mergeCatalogRecords';
import { readBaseRecords } from './readBaseRecords';
import { readBookList } from './readBookList';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BASE_LIST_PATH = path.join(PROJECT_DIRECTORY, 'data/books.csv');
const DEFAULT_OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/generated/catalog.inkdata');

function readAdditionalRecords(filePath: string): CatalogRecord[] {
  const bookList = readBookList(filePath);
  reportSkippedRows(filePath, bookList);
  return bookList.rows.map(({ record }) => record);
}

async function buildCatalog(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string', default: DEFAULT_OUTPUT_PATH } },
    allowPositionals: true,
  });
  const records = mergeCatalogRecords(
    readBaseRecords(BASE_LIST_PATH),
    [...listExtraDataFiles('books'), ...positionals].flatMap(readAdditionalRecords),
  );
  writeFileAtomically(values.output, serializeCatalog(records));
  console.log(`Wrote ${records.length} books to ${path.relative('.', values.output)}`);
}

runScript(buildCatalog);
