import { type ListEntry, yieldToEventLoop } from '@inkgrove/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

import { writeImportedEntries } from './api';
import {
  type ImportJob,
  readImportBatch,
  readImportJob,
  removeImportBatch,
  removeImportJob,
  saveImportJob,
} from './importJobStorage';

interface ImportProgress {
  status: 'idle' | 'running' | 'failed' | 'done';
  importedCount: number;
  totalCount: number;
  error: unknown;
}

export interface LibraryImportState extends ImportProgress {
  /** Resolves once the job is stored on the device, from where it resumes after a restart. */
  startImport: (entries: ListEntry[]) => Promise<void>;
  resumeImport: () => void;
  /** Discards a finished or failed import. The entries that it wrote stay on the list. */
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
    startImport,
    resumeImport: () => runInBackground('resumeImport', startStoredJob()),
    dismissImport: () => {
      store.setState(IDLE_PROGRESS);
      runInBackground('removeImportJob', removeImportJob(storage));
    },
  }));

  async function writeBatches({ batchSizes }: ImportJob): Promise<void> {
    for (const [batchIndex, batchSize] of batchSizes.entries()) {
      // The SDK is still applying the previous batch's acknowledgement in this task.
      await yieldToEventLoop();
      const entries = await readImportBatch(storage, batchIndex);
      if (isDisposed) {
        return;
      }
      if (entries !== null) {
        await writeImportedEntries(session, entries);
        await removeImportBatch(storage, batchIndex);
      }
      store.setState(({ importedCount }) => ({ importedCount: importedCount + batchSize }));
    }
    await removeImportJob(storage);
    store.setState({ status: 'done' });
  }

  async function startStoredJob(): Promise<void> {
    const job = await readImportJob(storage);
    if (job === null || store.getState().status === 'running') {
      return;
    }
    const totalCount = job.batchSizes.reduce((sum, batchSize) => sum + batchSize, 0);
    store.setState({ ...IDLE_PROGRESS, status: 'running', totalCount });
    writeBatches(job).catch((error: unknown) => store.setState({ status: 'failed', error }));
  }

  async function startImport(entries: ListEntry[]): Promise<void> {
    try {
      await saveImportJob(storage, entries);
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
