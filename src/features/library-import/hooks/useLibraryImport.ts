import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { getLibraryImportStore, type LibraryImportState } from '../store';

export function useLibraryImport(): LibraryImportState {
  return useStore(getLibraryImportStore(useSession()));
}
