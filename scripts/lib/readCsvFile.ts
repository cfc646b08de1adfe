import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import Papa from 'papaparse';

export interface CsvRow {
  /** Counted from 1 as a spreadsheet does, so the header and empty rows count. */
  rowNumber: number;
  /** Trimmed cells by column name in lower snake case: "Page Count" is `page_count`. */
  cells: Record<string, string | undefined>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 20;

function normalizeColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function readText(filePath: string): string {
  const bytes = readFileSync(filePath);
  try {
    const content = filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes;
    return new TextDecoder('utf-8', { fatal: true }).decode(content).replace(/\r\n?/g, '\n');
  } catch (error) {
    throw new Error(`${filePath}: cannot be decoded as UTF-8 text; save it as "CSV UTF-8"`, {
      cause: error,
    });
  }
}

function findHeader(
  text: string,
  requiredColumns: (string | string[])[],
): { delimiter: string; rowIndex: number; columnNames: string[] } | undefined {
  return DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map(
      (row, rowIndex) => ({ delimiter, rowIndex, columnNames: row.map(normalizeColumnName) }),
    ),
  ).find(({ columnNames }) =>
    requiredColumns.every((names) => [names].flat().some((name) => columnNames.includes(name))),
  );
}

/**
 * Reads a UTF-8 `.csv` or `.csv.gz` file and skips its empty rows. The header is the first row
 * with all of `requiredColumns`; a nested array there lists alternative names of one column.
 */
export function readCsvFile(filePath: string, requiredColumns: (string | string[])[]): CsvRow[] {
  const text = readText(filePath);
  const header = findHeader(text, requiredColumns);
  if (!header) {
    const expectedColumns = requiredColumns.map((names) => [names].flat().join(' or ')).join(', ');
    throw new Error(`${filePath}: no header row has the columns ${expectedColumns}`);
  }
  const { delimiter, columnNames } = header;
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [parseError] = errors;
  if (parseError) {
    throw new Error(`${filePath}: row ${(parseError.row ?? 0) + 1}: ${parseError.message}`);
  }
  return data.flatMap((row, rowIndex) => {
    const values = row.map((value) => value.trim());
    if (rowIndex <= header.rowIndex || !values.some(Boolean)) return [];
    const rowNumber = rowIndex + 1;
    if (values.slice(columnNames.length).some(Boolean)) {
      throw new Error(
        `${filePath}: row ${rowNumber}: expected ${columnNames.length} cells, got ${values.length}`,
      );
    }
    const cells = Object.fromEntries(columnNames.map((name, index) => [name, values[index] ?? '']));
    return [{ rowNumber, cells }];
  });
}
