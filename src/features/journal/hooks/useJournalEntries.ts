import type { JournalEntry } from '@inkgrove/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';

import { getJournalStore, type JournalState } from '../stores/journalStore';

export function useJournal<Value>(selectValue: (state: JournalState) => Value): Value {
  return useStore(getJournalStore(useSession()), useShallow(selectValue));
}

interface JournalEntries {
  entries: JournalEntry[];
  isLoading: boolean;
}

/** Reads only the months that `selectMonths` returns from the device, and returns their entries. */
export function useJournalEntries(selectMonths: (state: JournalState) => string[]): JournalEntries {
  const months = useJournal(selectMonths);
  const isOpen = useJournal((state) => state.isOpen);
  const loadMonths = useJournal((state) => state.loadMonths);
  const monthEntries = useJournal((state) =>
    months.map((month) => state.entriesByMonth.get(month)),
  );

  useEffect(() => runInBackground('loadMonths', loadMonths(months)), [loadMonths, months]);

  return useMemo(
    () => ({
      entries: monthEntries.flatMap((entries) => entries ?? []),
      isLoading: !isOpen || monthEntries.includes(undefined),
    }),
    [isOpen, monthEntries],
  );
}

/** A null `bookId` selects every month with a note or quote. */
export function selectNotedMonths(state: JournalState, bookId: string | null): string[] {
  return state.months.filter((month) =>
    state.notedBookIdsByMonth.get(month)?.some((id) => bookId === null || id === bookId),
  );
}
