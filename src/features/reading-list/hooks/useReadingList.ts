import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';

import { getReadingListStore, type ReadingListState } from '../store';

export function useReadingList<Value>(selector: (state: ReadingListState) => Value): Value {
  return useStore(getReadingListStore(useSession()), selector);
}
