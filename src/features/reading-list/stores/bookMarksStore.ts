import {
  addMarksEditBase,
  applyMarksEdit,
  type BookMarks,
  bookMarksDocumentSchema,
  correctMarksEditTime,
  type MarksEdit,
  marksEditSchema,
  NO_BOOK_MARKS,
  prepareMarksEdits,
  writtenReviewSchema,
} from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showRollbackToast } from '@/components/showRollbackToast';
import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { startChangeSync } from '@/lib/sync/startChangeSync';

import { writeMarksEdits } from '../api';
import { createListCache } from './createListCache';

const MAX_EDITS_PER_OPERATION = 50;
/** One operation can name many books, so all share a target and are sent in order. */
const TARGET_ID = 'marks';
/** Format version 2 kept displaced reviews under this key, on one device. */
const DEVICE_REVIEWS_KEY = 'list/displacedReviews';

const deviceReviewsSchema = z.array(writtenReviewSchema.extend({ bookId: z.string() }));

export interface BookMarksState {
  /** With queued edits applied. A book without an item has `NO_BOOK_MARKS`. */
  marksByBookId: ReadonlyMap<string, BookMarks>;
  /** True when the device holds all marks as of its last sync. */
  isComplete: boolean;
  /** Resolves once stored on the device. Rejects with `tag_limit` before it stores anything. */
  editMarks: (edits: readonly MarksEdit[]) => Promise<void>;
}

function createBookMarksStore(session: Session): StoreApi<BookMarksState> {
  const store = createStore<BookMarksState>(() => ({
    marksByBookId: new Map(),
    isComplete: false,
    editMarks,
  }));
  const cache = createListCache(session.storage.cache, publishMarks, {
    keyPrefix: 'marks',
    entrySchema: bookMarksDocumentSchema,
  });
  const queue = session.outbox.registerHandler({
    kind: 'marks_edit',
    payloadSchema: z.object({ edits: z.array(marksEditSchema) }),
    send: async ({ edits }) => {
      await loading;
      const atSend = await session.clock.waitForReading();
      const timedEdits = edits.map((edit) => correctMarksEditTime(edit, atSend));
      await cache.mergeEntries(await writeMarksEdits(session, timedEdits));
    },
    onFailed: (_, reason) => showRollbackToast('Your tags are only on this device', reason),
  });
  const loading = loadMarks();
  runInBackground('loadMarks', loading);
  runInBackground('migrateDeviceReviews', migrateDeviceReviews());

  function publishMarks(): void {
    const marksByBookId = new Map(cache.entriesByBookId);
    for (const edit of queue.store.getState().operations.flatMap(({ payload }) => payload.edits)) {
      marksByBookId.set(edit.bookId, applyMarksEdit(marksByBookId.get(edit.bookId) ?? null, edit));
    }
    store.setState({ marksByBookId, isComplete: cache.getCheckpoint().isComplete });
  }

  async function loadMarks(): Promise<void> {
    await cache.loadEntries();
    queue.store.subscribe(publishMarks);
    publishMarks();
    startChangeSync(session, {
      collectionId: 'bookMarks',
      entrySchema: bookMarksDocumentSchema,
      cache,
      setStatus: ({ isComplete }) => {
        if (isComplete) {
          store.setState({ isComplete });
        }
      },
    });
  }

  async function editMarks(edits: readonly MarksEdit[]): Promise<void> {
    await loading;
    const { marksByBookId } = store.getState();
    const clockReading = session.clock.getReading();
    const preparedEdits = prepareMarksEdits(marksByBookId, edits).map((edit) =>
      addMarksEditBase(edit, marksByBookId.get(edit.bookId) ?? NO_BOOK_MARKS, clockReading),
    );
    for (let index = 0; index < preparedEdits.length; index += MAX_EDITS_PER_OPERATION) {
      await queue.enqueueOperation(TARGET_ID, {
        edits: preparedEdits.slice(index, index + MAX_EDITS_PER_OPERATION),
      });
    }
  }

  async function migrateDeviceReviews(): Promise<void> {
    const reviews = await session.storage.data.read(DEVICE_REVIEWS_KEY, deviceReviewsSchema);
    if (reviews !== null) {
      await editMarks(reviews.map(({ bookId, ...review }) => ({ bookId, addedReviews: [review] })));
      await session.storage.data.remove(DEVICE_REVIEWS_KEY);
    }
  }

  return store;
}

export const getBookMarksStore = memoizePerSession(createBookMarksStore);

export function getBookMarks(session: Session, bookId: string): BookMarks {
  return getBookMarksStore(session).getState().marksByBookId.get(bookId) ?? NO_BOOK_MARKS;
}
