import { createContext, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface PortalEntry {
  id: string;
  content: ReactNode;
  onRequestClose: () => void;
  /** False during the exit animation, when the entry keeps its last content. */
  isOpen: boolean;
}

interface PortalState {
  entries: PortalEntry[];
  upsertEntry: (entry: PortalEntry) => void;
  closeEntry: (id: string) => void;
  removeEntry: (id: string) => void;
}

export function createPortalStore(): StoreApi<PortalState> {
  return createStore<PortalState>((set, get) => ({
    entries: [],
    upsertEntry: (nextEntry) => {
      const { entries } = get();
      set({
        entries: entries.some(({ id }) => id === nextEntry.id)
          ? entries.map((entry) => (entry.id === nextEntry.id ? nextEntry : entry))
          : [...entries, nextEntry],
      });
    },
    closeEntry: (id) => {
      set({
        entries: get().entries.map((entry) =>
          entry.id === id ? { ...entry, isOpen: false } : entry,
        ),
      });
    },
    removeEntry: (id) => {
      set({ entries: get().entries.filter((entry) => entry.id !== id) });
    },
  }));
}

export const PortalStoreContext = createContext<StoreApi<PortalState> | null>(null);
