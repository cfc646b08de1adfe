import {
  countFinishedBooks,
  countSchema,
  type ListEntry,
  type ListSortOrder,
} from '@inkgrove/domain';
import { z } from 'zod';

import { runInBackground } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

import { createListSections, listSectionsSchema, mapGroups } from '../listSections';

const PREVIEW_KEY = 'list/preview';
const PREVIEW_ROW_COUNT = 8;
const WRITE_DELAY_MS = 1000;

const listPreviewSchema = z.object({
  sections: listSectionsSchema,
  finishedThisYearCount: countSchema,
});

/** The counts and first rows of My List, under one key whose size does not grow with the list. */
export type ListPreview = z.infer<typeof listPreviewSchema>;

interface PreviewSource {
  entries: ListEntry[];
  sortOrder: ListSortOrder;
}

function createListPreview({ entries: listEntries, sortOrder }: PreviewSource): ListPreview {
  return {
    sections: mapGroups(createListSections(listEntries, sortOrder), ({ count, entries }) => ({
      count,
      // A row shows no review, and reviews are the only large field.
      entries: entries.slice(0, PREVIEW_ROW_COUNT).map((entry) => ({ ...entry, review: null })),
    })),
    finishedThisYearCount: countFinishedBooks(listEntries, new Date().getFullYear()),
  };
}

export function readListPreview(session: Session): Promise<ListPreview | null> {
  return session.storage.cache.read(PREVIEW_KEY, listPreviewSchema);
}

/** Returns a function that schedules a write. It is debounced, because each write sorts the list. */
export function createPreviewWriter(session: Session, getSource: () => PreviewSource): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushPreview(): void {
    if (timer !== undefined) {
      clearTimeout(timer);
      timer = undefined;
      runInBackground(
        'flushPreview',
        session.storage.cache.write(PREVIEW_KEY, createListPreview(getSource())),
      );
    }
  }

  session.onDispose(flushPreview);
  return () => {
    clearTimeout(timer);
    timer = setTimeout(flushPreview, WRITE_DELAY_MS);
  };
}
