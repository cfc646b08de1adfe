import type { CatalogRecord } from '@inkgrove/domain';
import { z } from 'zod';

import { readBookList } from './readBookList';

const storedIdSchema = z.string().uuid();

/** Reads the project's own list, in which every row must be valid and have a unique stored id. */
export function readBaseRecords(filePath: string): CatalogRecord[] {
  const { rows, rejections } = readBookList(filePath);
  const storedIds = new Set<string>();
  for (const { rowNumber, storedId, record } of rows) {
    if (!storedIdSchema.safeParse(storedId).success || storedIds.has(storedId)) {
      rejections.push(
        `${filePath}: row ${rowNumber}: id must be a unique UUID, got "${storedId}"; ` +
          `its title and author give ${record.book.id}`,
      );
    }
    storedIds.add(storedId);
  }
  if (rejections.length > 0) {
    throw new Error(rejections.join('\n'));
  }
  return rows.map(({ storedId, record }) => ({
    ...record,
    book: { ...record.book, id: storedId },
  }));
}
