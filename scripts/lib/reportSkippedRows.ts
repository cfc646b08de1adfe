const MAX_PRINTED_REJECTIONS = 10;

/** Prints the first rejections of an operator's file, and throws when none of its rows is valid. */
export function reportSkippedRows(
  filePath: string,
  { rows, rejections }: { rows: unknown[]; rejections: string[] },
): void {
  rejections.slice(0, MAX_PRINTED_REJECTIONS).forEach((rejection) => console.warn(rejection));
  if (rows.length === 0) {
    throw new Error(`${filePath}: no row is valid`);
  }
  console.log(`${filePath}: ${rows.length} rows read, ${rejections.length} skipped`);
}
