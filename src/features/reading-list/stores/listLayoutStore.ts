import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { runInBackground } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

const STORAGE_KEY = 'list/isGrid';

interface ListLayoutState {
  /** True when My List shows covers instead of rows. Stored on the device. */
  isGrid: boolean;
  setIsGrid: (isGrid: boolean) => void;
}

function createListLayoutStore({ storage }: Session): StoreApi<ListLayoutState> {
  const store = createStore<ListLayoutState>((setState) => ({
    isGrid: false,
    setIsGrid: (isGrid) => {
      setState({ isGrid });
      runInBackground('writeListLayout', storage.data.write(STORAGE_KEY, isGrid));
    },
  }));
  runInBackground(
    'readListLayout',
    storage.data
      .read(STORAGE_KEY, z.boolean())
      .then((isGrid) => store.setState({ isGrid: isGrid ?? false })),
  );
  return store;
}

export const getListLayoutStore = memoizePerSession(createListLayoutStore);
