import { createReadStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';

import type { Schema } from '@inkgrove/domain';

import {
  authorSchema,
  createBookCells,
  type Edition,
  editionSchema,
  type Work,
  workSchema,
} from './openLibraryRecords';

/** Enough for a median page count; a classic has thousands of editions. */
const MAX_EDITIONS_PER_WORK = 20;
const WORK_KEY = /\/works\/OL\d+W/;

/** A dump's name holds its type, as in `ol_dump_reading-log_2026-07-31.txt.gz`. */
const ACTIVITY_DUMP = /reading-log|ratings/;
const WITHOUT_WORKS = /reading-log|ratings|authors|editions/;
const WITHOUT_AUTHORS_OR_EDITIONS = /reading-log|ratings|works/;

export function isOpenLibraryDump(filePath: string): boolean {
  return /^ol_dump.*\.txt(\.gz)?$/.test(path.basename(filePath));
}

/** Streams the tab-separated lines of files that are too large for memory. */
async function forEachLine(
  filePaths: string[],
  visitLine: (cells: string[]) => void,
): Promise<void> {
  const visitLines = async (input: NodeJS.ReadableStream): Promise<void> => {
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
      visitLine(line.split('\t'));
    }
  };
  for (const filePath of filePaths) {
    const file = createReadStream(filePath);
    const gunzip = createGunzip();
    const tasks = filePath.endsWith('.gz')
      ? [pipeline(file, gunzip), visitLines(gunzip)]
      : [visitLines(file)];
    await Promise.all(tasks).catch((cause: unknown) => {
      throw new Error(`${filePath}: ${String(cause)}`, { cause });
    });
  }
}

/** Returns null for a record that lacks a required field, as many in the dumps do. */
function parseRecord<Value>(json: string, schema: Schema<Value>): Value | null {
  return schema.safeParse(JSON.parse(json)).data ?? null;
}

/** Returns the keys of the `limit` works with the most reading-log entries and ratings. */
async function listPopularWorkKeys(filePaths: string[], limit: number): Promise<string[]> {
  const countsByWorkNumber = new Map<number, number>();
  await forEachLine(filePaths, ([workKey = '']) => {
    // A number, because a substring would keep its whole chunk of the file in memory.
    const workNumber = Number(/OL(\d+)W$/.exec(workKey)?.[1]);
    if (!Number.isNaN(workNumber)) {
      countsByWorkNumber.set(workNumber, (countsByWorkNumber.get(workNumber) ?? 0) + 1);
    }
  });
  return [...countsByWorkNumber]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, limit)
    .map(([workNumber]) => `/works/OL${workNumber}W`);
}

/**
 * Returns the cells of a book list for the `limit` most popular works, most popular first. A record
 * line holds the type, key, revision, modification time and JSON.
 */
export async function readOpenLibraryDumps(
  filePaths: string[],
  limit: number,
): Promise<Record<string, string>[]> {
  const listFiles = (isIncluded: (name: string) => boolean): string[] =>
    filePaths.filter((filePath) => isIncluded(path.basename(filePath)));

  const workKeys = await listPopularWorkKeys(
    listFiles((name) => ACTIVITY_DUMP.test(name)),
    limit,
  );
  if (workKeys.length === 0) {
    throw new Error('Open Library works are ranked by a reading-log or ratings dump; pass one too');
  }

  const editionsByWorkKey = new Map(workKeys.map((key): [string, Edition[]] => [key, []]));
  const worksByKey = new Map<string, Work>();
  await forEachLine(
    listFiles((name) => !WITHOUT_WORKS.test(name)),
    ([type, key = '', , , json = '']) => {
      const work =
        type === '/type/work' && editionsByWorkKey.has(key) && parseRecord(json, workSchema);
      if (work) worksByKey.set(work.key, work);
    },
  );

  const authorKeys = new Set([...worksByKey.values()].map(({ authorKey }) => authorKey));
  const authorNamesByKey = new Map<string, string>();
  await forEachLine(
    listFiles((name) => !WITHOUT_AUTHORS_OR_EDITIONS.test(name)),
    ([type, key = '', , , json = '']) => {
      if (type === '/type/author' && authorKeys.has(key)) {
        const author = parseRecord(json, authorSchema);
        if (author) authorNamesByKey.set(author.key, author.name);
      } else if (type === '/type/edition') {
        const editions = editionsByWorkKey.get(WORK_KEY.exec(json)?.[0] ?? '');
        const edition =
          editions && editions.length < MAX_EDITIONS_PER_WORK && parseRecord(json, editionSchema);
        if (edition) editions.push(edition);
      }
    },
  );
  if (authorNamesByKey.size === 0) {
    throw new Error('no popular work has an author; pass the works dump and the authors dump');
  }

  return workKeys.flatMap((key) => {
    const work = worksByKey.get(key);
    const author = work && authorNamesByKey.get(work.authorKey);
    return work && author ? [createBookCells(work, author, editionsByWorkKey.get(key) ?? [])] : [];
  });
}
