// Usage: npm run build:catalog -- [--output FILE] [--limit N] [--save FILE] [more.csv | ol_dump_….txt.gz …]
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { type CatalogRecord, serializeCatalog } from '@inkgrove/domain';
import Papa from 'papaparse';

import { getExtraDataPath, listExtraDataFiles } from '../lib/listExtraDataFiles';
import { reportSkippedRows } from '../lib/reportSkippedRows';
import { runScript } from '../lib/runScript';
import { writeFileAtomically } from '../lib/writeFileAtomically';
import { mergeCatalogRecords } from './mergeCatalogRecords';
import { readBaseRecords } from './readBaseRecords';
import { parseBookRows, readBookList } from './readBookList';
import { isOpenLibraryDump, readOpenLibraryDumps } from './readOpenLibraryDumps';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BASE_LIST_PATH = path.join(PROJECT_DIRECTORY, 'data/books.csv');
const DEFAULT_OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/generated/catalog.inkdata');
const DUMP_FILE_NAME = 'open-library.csv';
const DEFAULT_WORK_LIMIT = '100000';

function readCsvRecords(filePath: string): CatalogRecord[] {
  const bookList = readBookList(filePath);
  reportSkippedRows(filePath, bookList);
  return bookList.rows.map(({ record }) => record);
}

function saveInputFile(filePath: string): void {
  const content = readFileSync(filePath);
  // The hash keeps two inputs of one name apart. Only these extensions are read back.
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 8);
  const extension = filePath.endsWith('.gz') ? '.csv.gz' : '.csv';
  const [stem] = path.basename(filePath).split('.');
  const savedPath = getExtraDataPath('books', `${stem}-${hash}${extension}`);
  writeFileAtomically(savedPath, content);
  console.log(`Saved ${filePath} as ${path.relative('.', savedPath)} for later builds`);
}

async function readDumpRecords(
  filePaths: string[],
  { limit, save }: { limit: string; save?: string },
): Promise<CatalogRecord[]> {
  if (!/^[1-9]\d*$/.test(limit)) {
    throw new Error(`--limit must be a positive integer, got "${limit}"`);
  }
  const cellRows = await readOpenLibraryDumps(filePaths, Number(limit));
  if (save !== undefined) {
    writeFileAtomically(save, Papa.unparse(cellRows));
  }
  const rows = cellRows.map((cells, index) => ({ rowNumber: index + 2, cells }));
  const bookList = parseBookRows(rows, 'Open Library');
  reportSkippedRows('Open Library', bookList);
  return bookList.rows.map(({ record }) => record);
}

async function buildCatalog(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      output: { type: 'string', default: DEFAULT_OUTPUT_PATH },
      limit: { type: 'string', default: DEFAULT_WORK_LIMIT },
      save: { type: 'string' },
    },
    allowPositionals: true,
  });
  const dumpPaths = positionals.filter(isOpenLibraryDump);
  const csvPaths = positionals.filter((filePath) => !isOpenLibraryDump(filePath));
  // Export and deployment rebuild the app's catalog without arguments, so its inputs are saved.
  const isAppCatalog = values.output === DEFAULT_OUTPUT_PATH;
  const save =
    values.save ?? (isAppCatalog ? getExtraDataPath('books', DUMP_FILE_NAME) : undefined);
  const records = mergeCatalogRecords(readBaseRecords(BASE_LIST_PATH), [
    ...[...listExtraDataFiles('books'), ...csvPaths].flatMap(readCsvRecords),
    ...(dumpPaths.length > 0 ? await readDumpRecords(dumpPaths, { ...values, save }) : []),
  ]);
  if (isAppCatalog) {
    csvPaths.forEach(saveInputFile);
  }
  writeFileAtomically(values.output, serializeCatalog(records));
  console.log(`Wrote ${records.length} books to ${path.relative('.', values.output)}`);
}

runScript(buildCatalog);
