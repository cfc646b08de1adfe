import {
  countSchema,
  groupListEntries,
  type ListEntry,
  listEntrySchema,
  sortListEntries,
} from '@inkgrove/domain';
import { z } from 'zod';

import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

const PREVIEW_KEY = 'list/preview';
const PREVIEW_ROW_COUNT = 8;
const WRITE_DELAY_MS = 500;

const sectionSchema = z.object({ count: countSchema, entries: z.array(listEntrySchema) });
type PreviewSection = z.infer<typeof sectionSchema>;

const listPreviewSchema = z.object({
  want: sectionSchema,
  reading: sectionSchema,
  abandoned: sectionSchema,
  read: sectionSchema,
});

/** The counts and first rows of My List, under one key whose size does not grow with the list. */
export type ListPreview = z.infer<typeof listPreviewSchema>;

function createSection(entries: ListEntry[]): PreviewSection {
  const firstEntries = sortListEntries(entries, 'recent').slice(0, PREVIEW_ROW_COUNT);
  // A row shows no review, and reviews are the only large field.
  return {
    count: entries.length,
    entries: firstEntries.map((entry) => ({ ...entry, review: null })),
  };
}

function createListPreview(entries: ListEntry[]): ListPreview {
  const { want, reading, abandoned, read } = groupListEntries(entries);
  return {
    want: createSection(want),
    reading: createSection(reading),
    abandoned: createSection(abandoned),
    read: createSection(read),
  };
}

export function readListPreview(session: Session): Promise<ListPreview | null> {
  return session.storage.cache.read(PREVIEW_KEY, listPreviewSchema);
}

/** Returns a function that schedules a write. It is throttled, because each write sorts the list. */
export function createPreviewWriter(session: Session, getEntries: () => ListEntry[]): () => void {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function flushPreview(): void {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      runInBackground(
        'flushPreview',
        session.storage.cache.write(PREVIEW_KEY, createListPreview(getEntries())),
      );
    }
  }

  session.onDispose(flushPreview);
  return () => {
    timer ??= setTimeout(flushPreview, WRITE_DELAY_MS);
  };
}
