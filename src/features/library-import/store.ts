import { type BookAnnotations, type JournalContent, yieldToEventLoop } from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showToast } from '@/components/toasts';
import { getJournalStore } from '@/features/journal/stores/journalStore';
import { getBookMarksStore } from '@/features/reading-list/stores/bookMarksStore';
import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { writeImportItems } from './api';
import {
  type ImportItem,
  type ImportJob,
  readImportBatch,
  readImportJob,
  readJournalChunks,
  removeImportBatch,
  removeImportJob,
  saveImportJob,
} from './importJobStorage';

interface ImportProgress {
  /** `incomplete` means that the device's copy of some books was corrupt. */
  status: 'idle' | 'running' | 'failed' | 'incomplete' | 'done';
  importedCount: number;
  /** 0 when the stored job itself is corrupt. */
  totalCount: number;
  error: unknown;
}

export interface LibraryImportState extends ImportProgress {
  /** Queues the tags and marks in the outbox. */
  importMarks: (annotations: BookAnnotations[]) => Promise<void>;
  /** Resolves once the job is stored on the device, from where it resumes after a restart. */
  startImport: (items: ImportItem[], journalContents?: JournalContent[]) => Promise<void>;
  resumeImport: () => void;
  /** Discards an import that has ended. The entries that it wrote stay on the list. */
  dismissImport: () => void;
}

const IDLE_PROGRESS: ImportProgress = {
  status: 'idle',
  importedCount: 0,
  totalCount: 0,
  error: null,
};

function createLibraryImportStore(session: Session): StoreApi<LibraryImportState> {
  const storage = session.storage.data;
  let isDisposed = false;

  const store = createStore<LibraryImportState>(() => ({
    ...IDLE_PROGRESS,
    importMarks,
    startImport,
    resumeImport: () => runInBackground('resumeImport', startStoredJob()),
    dismissImport: () => {
      store.setState(IDLE_PROGRESS);
      runInBackground('removeImportJob', removeImportJob(storage));
    },
  }));

  function waitUntilOnline(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = session.connectivity.subscribe(({ isOnline }) => {
        if (isOnline) {
          unsubscribe();
          resolve();
        }
      });
      session.onDispose(unsubscribe);
    });
  }

  /** The SDK queues a batch while offline, but fails a transaction. */
  async function writeWhenOnline(items: ImportItem[]): Promise<void> {
    if (!session.connectivity.getState().isOnline) {
      await waitUntilOnline();
    }
    try {
      await writeImportItems(session, items);
    } catch (error) {
      if (session.connectivity.getState().isOnline) {
        throw error;
      }
      await writeWhenOnline(items);
    }
  }

  /** The reader may have left the screen. The job stays stored, so a restart tells them again. */
  function reportIncompleteImport(): void {
    store.setState({ status: 'incomplete' });
    showToast({
      tone: 'error',
      message: 'Some books weren’t imported.',
      detail: 'Import the file again to add them.',
    });
  }

  async function writeBatches({ totalCount, pendingBatches }: ImportJob): Promise<void> {
    for (const { batchIndex, size } of pendingBatches) {
      // The SDK is still applying the previous batch's acknowledgement in this task.
      await yieldToEventLoop();
      const items = await readImportBatch(storage, batchIndex);
      if (isDisposed) {
        return;
      }
      if (items !== null) {
        await writeWhenOnline(items);
        await removeImportBatch(storage, batchIndex);
        store.setState(({ importedCount }) => ({ importedCount: importedCount + size }));
      }
    }
    const journalChunks = await readJournalChunks(storage);
    if (journalChunks.length > 0) {
      await getJournalStore(session)
        .getState()
        .importEntries(journalChunks.flatMap((chunk) => chunk ?? []));
    }
    if (store.getState().importedCount < totalCount || journalChunks.includes(null)) {
      reportIncompleteImport();
      return;
    }
    await removeImportJob(storage);
    store.setState({ status: 'done' });
  }

  async function startStoredJob(): Promise<void> {
    const job = await readImportJob(storage);
    if (job === null || store.getState().status === 'running') {
      return;
    }
    if (job === 'corrupt') {
      reportIncompleteImport();
      return;
    }
    const { totalCount, pendingBatches } = job;
    const importedCount = pendingBatches.reduce((count, { size }) => count - size, totalCount);
    store.setState({ status: 'running', importedCount, totalCount, error: null });
    writeBatches(job).catch((error: unknown) => store.setState({ status: 'failed', error }));
  }

  async function importMarks(annotations: BookAnnotations[]): Promise<void> {
    const edits = annotations
      .map(({ book, addedTags, defaults }) => ({ bookId: book.id, addedTags, defaults }))
      .filter(({ addedTags, defaults }) => addedTags.length + Object.keys(defaults).length > 0);
    await getBookMarksStore(session).getState().editMarks(edits);
  }

  async function startImport(
    items: ImportItem[],
    journalContents?: JournalContent[],
  ): Promise<void> {
    try {
      await saveImportJob(storage, items, journalContents);
    } catch (error) {
      await removeImportJob(storage);
      throw error;
    }
    await startStoredJob();
  }

  session.onDispose(() => {
    isDisposed = true;
  });
  store.getState().resumeImport();
  return store;
}

export const getLibraryImportStore = memoizePerSession(createLibraryImportStore);
