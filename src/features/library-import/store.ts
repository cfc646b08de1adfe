import { AppError, type ErrorReason, type ImportItem, type JournalContent } from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showToast } from '@/components/toasts';
import { getJournalStore } from '@/features/journal/stores/journalStore';
import { calculateBackoffMs } from '@/lib/calculateBackoffMs';
import { getErrorReason } from '@/lib/getErrorReason';
import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { writeImportItems } from './api';
import {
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

/** Both end by themselves: the journal is incomplete only until its first sync has finished. */
const RETRIED_REASONS: ErrorReason[] = ['unreachable', 'journal_incomplete'];

function createLibraryImportStore(session: Session): StoreApi<LibraryImportState> {
  const storage = session.storage.data;
  let isDisposed = false;

  const store = createStore<LibraryImportState>(() => ({
    ...IDLE_PROGRESS,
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

  /** Repeats `write` with a backoff for as long as it fails with one of `RETRIED_REASONS`. */
  async function writeWhenOnline(write: () => Promise<void>): Promise<void> {
    for (let attemptCount = 1; !isDisposed; attemptCount++) {
      if (!session.connectivity.getState().isOnline) {
        await waitUntilOnline();
      }
      try {
        return await write();
      } catch (error) {
        if (!RETRIED_REASONS.includes(getErrorReason(error))) {
          throw error;
        }
      }
      await new Promise((resolve) => setTimeout(resolve, calculateBackoffMs(attemptCount)));
    }
    throw new AppError('unauthenticated', 'the session ended during the import');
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
      const items = await readImportBatch(storage, batchIndex);
      if (items !== null) {
        await writeWhenOnline(() => writeImportItems(session, items));
        await removeImportBatch(storage, batchIndex);
        store.setState(({ importedCount }) => ({ importedCount: importedCount + size }));
      }
    }
    const journalChunks = await readJournalChunks(storage);
    if (journalChunks.length > 0) {
      const contents = journalChunks.flatMap((chunk) => chunk ?? []);
      await writeWhenOnline(() => getJournalStore(session).getState().importEntries(contents));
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
